"""The server as a child process on a free loopback port. The benchmarks use this too."""

import asyncio
import subprocess
import sys
from pathlib import Path

import httpx
import psutil

SERVER_DIRECTORY = Path(__file__).parents[2]
SECRET_KEY = "a-secret-key-that-only-the-tests-use"
UVICORN_OPTIONS = [
    "--host=127.0.0.1",
    "--port=0",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
]
START_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
# Every request comes from one address.
ADDRESS_LIMIT_PER_HOUR = "1000000"


def build_environment(*, database_url: str, model_url: str) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_URL": "https://gavelpaw.example",
        "JUDGE_BASE_URL": model_url,
        "JUDGE_MODEL": "scripted",
        "SIGNUP_LIMIT_PER_HOUR": ADDRESS_LIMIT_PER_HOUR,
        "LOGIN_LIMIT_PER_HOUR": ADDRESS_LIMIT_PER_HOUR,
        "LINK_CODE_LIMIT_PER_HOUR": ADDRESS_LIMIT_PER_HOUR,
    }


class ServerProcess:
    def __init__(
        self,
        app: str,
        *,
        environment: dict[str, str],
        log_path: Path,
        python_path: str | Path = sys.executable,
        working_directory: Path = SERVER_DIRECTORY,
    ) -> None:
        self.environment = environment
        self.log_path = log_path
        self.port = 0
        with log_path.open("w") as log_file:
            self.process = psutil.Popen(
                [str(python_path), "-m", "uvicorn", app, *UVICORN_OPTIONS],
                cwd=working_directory,
                env=environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    @property
    def address(self) -> str:
        return f"127.0.0.1:{self.port}"

    @property
    def is_running(self) -> bool:
        return self.process.poll() is None

    def find_listening_port(self) -> int | None:
        connections = self.process.net_connections("tcp")
        ports = [item.laddr.port for item in connections if item.status == psutil.CONN_LISTEN]
        return ports[0] if ports else None

    async def wait_until_ready(self) -> None:
        async with (
            asyncio.timeout(START_TIMEOUT_SECONDS),
            httpx.AsyncClient(trust_env=False, timeout=None) as client,
        ):
            while self.is_running:
                if port := self.find_listening_port():
                    self.port = port
                    if (await client.get(f"http://{self.address}/readyz")).is_success:
                        return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"The server exited during startup:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        if self.is_running:
            self.process.kill()
            self.process.wait()
