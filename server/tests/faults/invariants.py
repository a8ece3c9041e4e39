"""What must hold in the database after any fault. Each query selects the rows that violate it."""

from sqlalchemy import text

from gavelpaw.judging.queue import count_queued_cases
from tests.support.assertions import wait_until
from tests.support.databases import execute_statement

VIOLATION_QUERIES = {
    "a verdict exists exactly for a judged case": """
        SELECT cases.id FROM cases LEFT JOIN verdicts ON verdicts.case_id = cases.id
        WHERE (status = 'judged') <> (verdicts.case_id IS NOT NULL)""",
    "a verdict is announced to a user at most once": """
        SELECT case_id FROM notifications WHERE title = 'The verdict is in'
        GROUP BY case_id, user_id HAVING count(*) > 1""",
    "a finished case keeps no private note": """
        SELECT cases.id FROM cases JOIN statements ON statements.case_id = cases.id
        WHERE status = 'judged' AND private_note IS NOT NULL""",
    "a case that ended without a verdict keeps no statement": """
        SELECT cases.id FROM cases JOIN statements ON statements.case_id = cases.id
        WHERE status IN ('withdrawn', 'expired') OR (status = 'failed' AND expires_at IS NULL)""",
    "an active couple has two members, and an inactive one has none": """
        SELECT couples.id FROM couples LEFT JOIN users ON users.couple_id = couples.id
        GROUP BY couples.id HAVING count(users.id) <> CASE WHEN is_active THEN 2 ELSE 0 END""",
    "an inactive couple has no unfinished case": """
        SELECT cases.id FROM cases JOIN couples ON couples.id = cases.couple_id
        WHERE NOT is_active AND (status = 'judging' OR expires_at IS NOT NULL)""",
}
# A wallet that has had a daily top-up is left out, since the amount of a top-up is not stored.
UNBALANCED_WALLETS_QUERY = """
    SELECT user_id, balance FROM energy_wallets JOIN users ON users.id = user_id
    WHERE daily_grant_date = (users.created_at AT TIME ZONE 'UTC')::date AND balance <> 3
        + (SELECT count(*) FROM ad_rewards WHERE ad_rewards.user_id = users.id)
        + (SELECT count(*) * 5 FROM purchases WHERE purchases.user_id = users.id)
        - one_phone_case_count
        - (SELECT count(*) FROM cases WHERE owner_id = users.id AND mode = 'remote')
        + (SELECT count(*) FROM cases WHERE owner_id = users.id AND status = 'failed')"""


async def select_rows(database, query):
    return (await execute_statement(database, text(query))).all()


async def assert_consistent_cases(database):
    for invariant, query in VIOLATION_QUERIES.items():
        assert await select_rows(database, query) == [], invariant


async def assert_balanced_wallets(database):
    assert await select_rows(database, UNBALANCED_WALLETS_QUERY) == []


async def wait_for_empty_queue(database):
    async def is_queue_empty():
        return await count_queued_cases(database) == 0

    await wait_until(is_queue_empty)
