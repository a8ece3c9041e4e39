"""A scripted OpenAI-compatible server on loopback.

In a test: `async with ModelServer() as server`. As a process, for benchmarks:
`python -m tests.fakes.model_server --port 8250 --delay-seconds 2`.
"""

import argparse
import asyncio
import json
import socket
from dataclasses import dataclass

import uvicorn
from starlette.requests import ClientDisconnect, Request
from starlette.responses import JSONResponse, Response

from tests.support.assertions import wait_until
from tests.support.server import InProcessServer

DEFAULT_OUTPUT_BY_STEP = {
    "score_statements": {
        "reasoning": "Both describe the same evening.",
        "first_party_fault_percent": 50,
        "is_scorable": True,
        "has_safety_risk": False,
    },
    "classify_note": {"emotion_labels": ["unheard"], "has_safety_risk": False},
    "write_verdict": {
        "summary": "[PARTY_1] promised and [PARTY_2] waited.",
        "first_party_hurt": "You felt rushed.",
        "second_party_hurt": "You felt forgotten.",
        "first_party_advice": "Tell [PARTY_2] when a plan changes.",
        "second_party_advice": "Ask [PARTY_1] before assuming.",
        "joint_action": "Cook dinner together.",
    },
}


@dataclass(frozen=True)
class ModelCall:
    body: dict
    headers: dict

    @property
    def step(self):
        return self.body["response_format"]["json_schema"]["name"]

    @property
    def user_message(self):
        return self.body["messages"][-1]["content"]

    @property
    def payload(self):
        return json.loads(self.user_message)


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return JSONResponse(
        {"id": "1", "object": "chat.completion", "created": 0, "model": "m", "choices": [choice]}
    )


class NoResponse(Response):
    """Holds the connection until the client gives up."""

    async def __call__(self, scope, receive, send):
        await receive()


class ModelServer:
    """Answers each call with `script(call)`, and records it in `calls`.

    A script returns a Starlette response, a dict of fields that override the step's default
    output, or None for the default. After `stop()`, `start()` listens on the same port again.
    """

    def __init__(self, script=lambda call: None, *, port=0, delay_seconds=0, is_recording=True):
        self.script = script
        self.calls = []
        self._delay_seconds = delay_seconds
        self._is_recording = is_recording
        self._port = port

    @property
    def base_url(self):
        return f"http://127.0.0.1:{self._port}/v1"

    def get_calls(self, step):
        return [call for call in self.calls if call.step == step]

    def start(self):
        # asyncio sets TCP_NODELAY only when the protocol is explicit.
        listener = socket.socket(proto=socket.IPPROTO_TCP)
        listener.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        listener.bind(("127.0.0.1", self._port))
        listener.listen(1024)
        self._port = listener.getsockname()[1]
        config = uvicorn.Config(self._handle, interface="asgi3", lifespan="off", log_config=None)
        self._server = InProcessServer(config)
        self._task = asyncio.create_task(self._server.serve([listener]))

    async def stop(self):
        await wait_until(lambda: self._server.started)
        self._server.should_exit = True
        await self._task

    async def __aenter__(self):
        self.start()
        return self

    async def __aexit__(self, *exception_info):
        await self.stop()

    async def _handle(self, scope, receive, send):
        request = Request(scope, receive)
        try:
            call = ModelCall(await request.json(), dict(request.headers))
        except ClientDisconnect:
            return
        if self._is_recording:
            self.calls.append(call)
        await asyncio.sleep(self._delay_seconds)
        result = self.script(call)
        if not isinstance(result, Response):
            output = DEFAULT_OUTPUT_BY_STEP[call.step] | (result or {})
            result = build_completion(json.dumps(output))
        await result(scope, receive, send)


async def serve_forever():
    parser = argparse.ArgumentParser(description="Run the scripted model server.")
    parser.add_argument("--port", type=int, default=0)
    parser.add_argument("--delay-seconds", type=float, default=0)
    async with ModelServer(**vars(parser.parse_args()), is_recording=False) as server:
        print(server.base_url, flush=True)
        await asyncio.Event().wait()


if __name__ == "__main__":
    asyncio.run(serve_forever())
