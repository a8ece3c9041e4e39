from typing import Any

from sqlalchemy import Result


def convert_to_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """`Row._asdict` takes several times as long, since it looks up each column by name."""
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
