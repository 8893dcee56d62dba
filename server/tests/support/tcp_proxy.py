"""A loopback proxy that a test stops or pauses to simulate an outage of a shared service."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target = (target_host, target_port)
        self.port = 0
        self.writers = set()
        self.is_paused = False

    def rewrite_url(self, url):
        proxied_url = make_url(str(url)).set(host="127.0.0.1", port=self.port)
        return proxied_url.render_as_string(hide_password=False)

    async def start(self):
        self.is_paused = False
        self.server = await asyncio.start_server(self.relay_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        """Reset open connections and refuse new ones."""
        self.server.close()
        while self.writers:
            self.writers.pop().transport.abort()

    def pause(self):
        """Keep accepting connections, but discard all data."""
        self.is_paused = True

    async def restart(self):
        self.stop()
        await self.start()

    async def relay_connection(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self.target)
        self.writers |= {client_writer, target_writer}
        if not self.server.is_serving():
            self.stop()
        await asyncio.gather(
            self.copy_stream(client_reader, target_writer),
            self.copy_stream(target_reader, client_writer),
        )

    async def copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if not self.is_paused:
                    writer.write(chunk)
        writer.close()
