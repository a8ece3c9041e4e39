"""Two server processes on one database and one scripted model server."""

import asyncio
import itertools
import json

import httpx
from starlette.responses import Response

from tests.fakes.model_server import DEFAULT_OUTPUT_BY_STEP, build_completion
from tests.faults.server_process import ServerProcess, build_environment

PROCESS_COUNT = 2


class Deployment:
    def __init__(self, *, database_url, model_url, log_directory):
        self._environment = build_environment(database_url=database_url, model_url=model_url)
        self._log_directory = log_directory
        self._started_processes = []

    @property
    def processes(self):
        return [process for process in self._started_processes if process.is_running]

    async def start_missing_processes(self):
        new_processes = [self._start_process() for _ in range(PROCESS_COUNT - len(self.processes))]
        await asyncio.gather(*(process.wait_until_ready() for process in new_processes))

    def split_by_caller(self, model_call):
        """Return the process that made `model_call`, then the other one."""
        api_key = model_call.headers["authorization"].removeprefix("Bearer ")
        return sorted(self.processes, key=lambda item: item.environment["JUDGE_API_KEY"] != api_key)

    def kill(self):
        for process in self.processes:
            process.kill()

    def _start_process(self):
        name = f"process-{len(self._started_processes)}"
        process = ServerProcess(
            "tests.faults.entry:app",
            environment=self._environment | {"JUDGE_API_KEY": name},
            log_path=self._log_directory / f"{name}.log",
        )
        self._started_processes.append(process)
        return process


class RoundRobinTransport(httpx.AsyncHTTPTransport):
    """Sends each request to the next of `processes`, on a new connection."""

    def __init__(self, processes):
        super().__init__(limits=httpx.Limits(max_keepalive_connections=0))
        self.route_to(*processes)

    def route_to(self, *processes):
        self._ports = itertools.cycle([process.port for process in processes])

    async def handle_async_request(self, request):
        request.url = request.url.copy_with(port=next(self._ports))
        return await super().handle_async_request(request)


class BlockedResponse(Response):
    """The default answer to a model call, sent once `release` is set."""

    def __init__(self, call, release):
        super().__init__()
        self._completion = build_completion(json.dumps(DEFAULT_OUTPUT_BY_STEP[call.step]))
        self._release = release

    async def __call__(self, scope, receive, send):
        await self._release.wait()
        await self._completion(scope, receive, send)
