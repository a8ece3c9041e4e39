import asyncio
from functools import partial

import asyncpg
from alembic import context
from sqlalchemy import Connection, NullPool, func, select
from sqlalchemy.ext.asyncio import create_async_engine

from gavelpaw.database.metadata import metadata
from gavelpaw.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        # Serializes concurrent migrations.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("gavelpaw_migrations"))))
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    # The application's engines have a query timeout, which a migration must not.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url),
        poolclass=NullPool,
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
