"""Creates and drops databases on the server that a URL names. The tests use this too."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from gavelpaw.database.engine import Database
from gavelpaw.settings import DatabaseSettings


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    server_url = replace_database_name(database_url, "postgres")
    database = Database(DatabaseSettings(database_url=server_url))
    try:
        async with database.connect() as connection:
            yield connection
    finally:
        await database.close()


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")


async def create_database_if_missing(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        exists = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            name = quote_database_name(connection, database_url)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
            )


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        name = quote_database_name(connection, database_url)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
