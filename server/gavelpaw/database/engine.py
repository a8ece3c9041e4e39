from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import asyncpg
from sqlalchemy import event, exc
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from gavelpaw.errors import ApiError, ErrorCode
from gavelpaw.settings import DatabaseSettings

Executor = AsyncConnection | AsyncSession

CONNECT_TIMEOUT_SECONDS = 3
QUERY_TIMEOUT_SECONDS = 10
# Connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
CONNECT_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, headers={"Retry-After": "1"})


@contextmanager
def translate_transient_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, exc.TimeoutError) as error:
        raise DatabaseUnavailableError from error
    except exc.DBAPIError as error:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
            raise DatabaseUnavailableError from error
        raise


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that the server has closed, without a round trip."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError


class Database:
    """Two pools, so that single statements never queue behind transactions that wait for locks."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._settings = settings
        self.autocommit_engine = self._create_engine("AUTOCOMMIT")
        self.transaction_engine = self._create_engine("READ COMMITTED")
        self._create_session = async_sessionmaker(self.transaction_engine, expire_on_commit=False)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Check out an autocommit connection, on which a statement costs one round trip."""
        with translate_transient_errors():
            async with self.autocommit_engine.connect() as connection:
                yield connection

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        with translate_transient_errors():
            async with self._create_session.begin() as session:
                yield session

    async def open_driver_connection(self) -> "asyncpg.Connection[asyncpg.Record]":
        try:
            return await asyncpg.connect(
                self._settings.database_url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=QUERY_TIMEOUT_SECONDS,
                server_settings={"application_name": "gavelpaw"},
            )
        except CONNECT_ERRORS as error:
            raise DatabaseUnavailableError from error

    async def close(self) -> None:
        await self.autocommit_engine.dispose()
        await self.transaction_engine.dispose()

    def _create_engine(self, isolation_level: str) -> AsyncEngine:
        engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=self.open_driver_connection,
            isolation_level=isolation_level,
            pool_size=self._settings.database_pool_size,
            max_overflow=0,
            pool_timeout=QUERY_TIMEOUT_SECONDS,
            hide_parameters=True,
        )
        event.listen(engine.sync_engine, "checkout", reject_closed_connection)
        return engine
