"""Start one production server process."""

import argparse
import gc

import uvicorn

from kinweek.main import app, settings

# A client sends only its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than the time for which common reverse proxies reuse an idle connection.
KEEP_ALIVE_SECONDS = 130
# Longer than the SMTP timeout, which bounds the slowest request.
SHUTDOWN_TIMEOUT_SECONDS = 15


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m kinweek", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    arguments = parser.parse_args()
    # Imported objects live as long as the process, so the garbage collector need not scan them.
    gc.freeze()
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    main()
