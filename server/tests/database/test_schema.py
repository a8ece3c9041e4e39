import asyncio
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import select, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from gavelpaw.cases.enums import CaseStatus, Side
from gavelpaw.cases.models import Case, Statement, StoredVerdict
from gavelpaw.database.migrate import create_alembic_config
from gavelpaw.energy.models import EnergyWallet, Purchase
from gavelpaw.users.models import User
from tests.support.databases import create_migrated_database, execute_statement


async def test_migrations_match_models_after_downgrade_and_upgrade():
    async with create_migrated_database() as database_url:
        config = create_alembic_config(database_url)

        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "head")

        await asyncio.to_thread(command.check, config)  # Raises if they differ.


@pytest.mark.parametrize(
    ("statement", "constraint"),
    [
        (update(EnergyWallet).values(balance=21), "ck_energy_wallets_balance_in_range"),
        (update(EnergyWallet).values(balance=-1), "ck_energy_wallets_balance_in_range"),
        (update(StoredVerdict).values(fault_a=61), "ck_verdicts_faults_sum_to_100"),
        (update(Case).values(status=CaseStatus.AWAITING_REPLY), "uq_cases_awaiting_reply"),
        (update(Statement).values(side=Side.A), "uq_statements_case_id_side"),
        (update(Purchase).values(store_transaction_id="x"), "uq_purchases_store_transaction_id"),
    ],
)
async def test_schema_enforces_invariant(database, jamie, judged_case_id, statement, constraint):
    await jamie.file_complaint()
    await jamie.buy_coffee("fake-1")
    await jamie.buy_coffee("fake-2")

    with pytest.raises(IntegrityError, match=constraint):
        await execute_statement(database, statement)


async def test_database_errors_hide_parameters(database):
    secret = uuid4().hex

    with pytest.raises(DBAPIError) as raised:
        await execute_statement(database, select(User.id).where(User.email == secret).limit(-1))

    assert secret not in str(raised.value)
