import asyncio
import os
import secrets
from contextlib import asynccontextmanager

from sqlalchemy import func, select, text

from dev.database import create_database_if_missing, drop_database, replace_database_name
from gavelpaw.database.metadata import metadata
from gavelpaw.database.migrate import upgrade_database


def generate_database_url():
    """Name a new database on the server in DATABASE_URL. That URL's own database is not used."""
    server_url = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")
    return replace_database_name(server_url, f"gavelpaw_test_{secrets.token_hex(6)}")


@asynccontextmanager
async def create_migrated_database():
    database_url = generate_database_url()
    await create_database_if_missing(database_url)
    try:
        await asyncio.to_thread(upgrade_database, database_url)
        yield database_url
    finally:
        await drop_database(database_url)


async def delete_all_rows(database):
    async with database.begin() as session:
        await session.execute(text("UPDATE users SET couple_id = NULL"))
        for table in reversed(metadata.sorted_tables):
            await session.execute(table.delete())


async def execute_statement(database, statement):
    async with database.connect() as connection:
        return await connection.execute(statement)


async def count_rows(database, model):
    return (await execute_statement(database, select(func.count()).select_from(model))).scalar()


async def dump_database(database):
    """Return every stored value as one string."""
    results = [await execute_statement(database, select(table)) for table in metadata.sorted_tables]
    return repr([result.all() for result in results])
