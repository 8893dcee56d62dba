"""A loopback proxy that a test stops to simulate an outage of a shared service."""

import asyncio
from contextlib import suppress


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target = (target_host, target_port)
        self.port = 0
        self.writers = set()

    async def start(self):
        self.server = await asyncio.start_server(self.relay_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()
        while self.writers:
            self.writers.pop().transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self.target)
        self.writers |= {client_writer, target_writer}
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()
