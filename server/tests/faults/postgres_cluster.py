"""A temporary PostgreSQL cluster, which a test may stop without affecting anyone else."""

import os
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class PostgresCluster:
    """Listens only on a Unix socket inside `directory`, so that it competes for no port."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    def build_url(self, database_name: str) -> str:
        return f"postgresql:///{database_name}?host={self._directory}&port=5432&user=postgres"

    def initialize(self) -> None:
        self._run_program("initdb", "--username=postgres", "--auth=trust", "--no-sync")

    def start(self) -> None:
        options = f"-k {self._directory} -p 5432 -c listen_addresses='' -c fsync=off"
        self._run_program("pg_ctl", "start", "--log=postgres.log", f"--options={options}")

    def stop(self, *, mode: str = "fast") -> None:
        """A `mode` of `immediate` skips the checkpoint, so the next start runs crash recovery."""
        self._run_program("pg_ctl", "stop", f"--mode={mode}")

    def _run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [self._binary_directory / name, *arguments],
            check=True,
            cwd=self._directory,
            env={"PGDATA": str(self._directory / "data"), "LC_ALL": "C"},
            stdout=subprocess.DEVNULL,
            user=SYSTEM_USER,
        )


@contextmanager
def run_postgres_cluster() -> Iterator[PostgresCluster]:
    # Not pytest's `tmp_path`, whose parents only their owner can enter.
    with tempfile.TemporaryDirectory(prefix="gavelpaw-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop(mode="immediate")
