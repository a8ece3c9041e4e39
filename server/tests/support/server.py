import asyncio
import json
from contextlib import asynccontextmanager, nullcontext

import pytest
import uvicorn
from websockets import ConnectionClosed, connect

from tests.support.assertions import WAIT_TIMEOUT_SECONDS, wait_until


class InProcessServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_app(app):
    """Serve `app`, with its background tasks, on a free loopback port. Yields `host:port`."""
    server = InProcessServer(uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started and app.state.context.event_hub.is_connected)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    @classmethod
    async def open(cls, address, path, *, access_token=None):
        connection = await connect(f"ws://{address}{path}", proxy=None)
        if access_token is not None:
            await connection.send(json.dumps({"accessToken": access_token}))
        return cls(connection)

    async def receive(self, **expected):
        """Return the next message that has all the `expected` fields."""
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                message = json.loads(await self.connection.recv())
                if expected.items() <= message.items():
                    return message

    async def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closed:
            await self.receive(type="a type that is never sent")
        return closed.value.rcvd.code
