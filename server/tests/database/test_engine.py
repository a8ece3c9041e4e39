import pytest
from sqlalchemy import func, select

from gavelpaw.database.engine import DatabaseUnavailableError
from tests.support.assertions import wait_until
from tests.support.databases import execute_statement


async def test_connection_cut_during_statement_is_reported_as_unavailable(database):
    with pytest.raises(DatabaseUnavailableError):
        await execute_statement(database, select(func.pg_terminate_backend(func.pg_backend_pid())))


async def test_connection_cut_while_idle_is_replaced(database):
    await database.close()
    async with database.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
    async with database.begin() as session:
        await session.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
    await wait_until(driver_connection.is_closed)

    assert (await execute_statement(database, select(1))).scalar() == 1
