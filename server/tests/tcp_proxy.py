import asyncio
from contextlib import closing, suppress

from tests.smtp_server import HOST, find_free_port


class DatabaseProxy:
    """Forwards a loopback port to PostgreSQL. Stopping it looks like a restart to its clients."""

    def __init__(self, database_host, database_port):
        self.database_host = database_host
        self.database_port = database_port
        self.port = find_free_port()
        self.connection_tasks = set()
        # If set, the next client that sends these bytes is disconnected after they are forwarded.
        self.disconnect_after = None

    async def start(self):
        self.listener = await asyncio.start_server(self.serve_client, HOST, self.port)

    async def stop(self):
        self.listener.close()
        for task in self.connection_tasks:
            task.cancel()
        await asyncio.gather(*self.connection_tasks, return_exceptions=True)

    async def connect_to_database(self):
        if self.database_host.startswith("/"):
            socket_path = f"{self.database_host}/.s.PGSQL.{self.database_port}"
            return await asyncio.open_unix_connection(socket_path)
        return await asyncio.open_connection(self.database_host, self.database_port)

    async def serve_client(self, client_reader, client_writer):
        self.connection_tasks.add(asyncio.current_task())
        with closing(client_writer), suppress(asyncio.CancelledError, ConnectionError):
            database_reader, database_writer = await self.connect_to_database()
            with closing(database_writer):
                await asyncio.gather(
                    self.forward_bytes(client_reader, database_writer),
                    self.forward_bytes(database_reader, client_writer),
                )

    async def forward_bytes(self, reader, writer):
        """Raises ConnectionError when the connection is to be closed."""
        while chunk := await reader.read(65_536):
            writer.write(chunk)
            if self.disconnect_after and self.disconnect_after in chunk:
                self.disconnect_after = None
                break
        raise ConnectionError
