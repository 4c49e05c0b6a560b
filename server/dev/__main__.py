"""Start the server with a mail log, a fake store and a demo family."""

import argparse
import asyncio
import logging
import signal
import socket
from types import FrameType

import uvicorn

from dev.app import build_dev_settings, create_dev_app
from dev.databases import create_database, drop_database, get_database_url, migrate_database
from dev.demo_family import seed_demo_family
from kinweek.logs import configure_logging


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Under `npm run dev`, one Ctrl-C sends SIGINT twice, and a second one forces an exit.
        super().handle_exit(signal.SIGTERM if sig == signal.SIGINT else sig, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", help="replaces the database name in DATABASE_URL")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url(arguments.database)
    if arguments.reset:
        drop_database(database_url)
    create_database(database_url)
    migrate_database(database_url)

    public_host = socket.gethostname() if arguments.host == "0.0.0.0" else arguments.host
    settings = build_dev_settings(database_url, f"http://{public_host}:{arguments.port}")
    asyncio.run(seed_demo_family(settings))

    # Request logs would scroll Expo's QR code out of the shared terminal.
    configure_logging(logging.WARNING)
    print(f"Kinweek dev server: http://{arguments.host}:{arguments.port}", flush=True)
    config = uvicorn.Config(
        create_dev_app(settings),
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        # Longer than the app's polling interval, so that a poll never meets a closing connection.
        timeout_keep_alive=30,
    )
    DevServer(config).run()


if __name__ == "__main__":
    main()
