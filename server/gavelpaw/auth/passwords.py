import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext


class PasswordHasher:
    """Runs bcrypt on at most half the cores. Callers must hold no database connection."""

    def __init__(self, *, rounds: int = 12) -> None:
        # Plain bcrypt ignores everything after 72 bytes.
        self._crypt_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        thread_count = max(1, (os.cpu_count() or 1) // 2)
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="bcrypt")

    async def hash(self, password: str) -> str:
        return await asyncio.wrap_future(self._executor.submit(self._crypt_context.hash, password))

    async def verify(self, password: str, password_hash: str | None) -> bool:
        """With a `password_hash` of None, passlib verifies a dummy hash and returns False."""
        return await asyncio.wrap_future(
            self._executor.submit(self._crypt_context.verify, password, password_hash)
        )
