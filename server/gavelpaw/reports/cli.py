"""`gavelpaw-reports`: lists reported verdicts, without name fields, titles or statements."""

import argparse
import asyncio
import json
import sys
from typing import Any

from sqlalchemy import select

from gavelpaw.cases.detail import build_verdict
from gavelpaw.database.engine import Database, DatabaseUnavailableError
from gavelpaw.reports.models import Report
from gavelpaw.settings import DatabaseSettings

ANONYMOUS_NAMES = {"name_a": "Side A", "name_b": "Side B"}


def format_report(row: dict[str, Any]) -> str:
    report = {
        "createdAt": row["created_at"].isoformat(),
        "reason": row["reason"],
        "caseId": row["case_id"],
        "verdict": build_verdict(row["verdict"] | ANONYMOUS_NAMES).model_dump(),
    }
    return json.dumps(report, default=str, ensure_ascii=False)


async def list_reports(settings: DatabaseSettings, *, limit: int) -> list[str]:
    query = (
        select(Report.created_at, Report.reason, Report.case_id, Report.verdict)
        .order_by(Report.created_at.desc())
        .limit(limit)
    )
    database = Database(settings)
    try:
        async with database.connect() as connection:
            return [format_report(row._asdict()) for row in await connection.execute(query)]
    finally:
        await database.close()


def main() -> None:
    parser = argparse.ArgumentParser(
        description="Print the newest verdict reports in DATABASE_URL, one JSON object a line."
    )
    parser.add_argument("--limit", type=int, default=50, help="number of reports (default: 50)")
    limit = parser.parse_args().limit
    if limit < 1:
        parser.error("--limit must be at least 1")
    try:
        lines = asyncio.run(list_reports(DatabaseSettings(), limit=limit))
    except DatabaseUnavailableError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error.__cause__}")
    for line in lines:
        print(line)
