"""`gavelpaw-evaluate`: measures a model on the labelled cases, to help an operator choose one."""

import argparse
import asyncio
import sys

from pydantic import HttpUrl, PositiveFloat, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from gavelpaw.evaluation.dataset import load_labelled_cases
from gavelpaw.evaluation.report import format_report, format_verdict
from gavelpaw.evaluation.runner import CaseFailure, CaseResult, evaluate_cases
from gavelpaw.judging.model_judge import ModelJudge


class EvaluationSettings(BaseSettings):
    """The server's judge settings, without the database and secrets that it also requires."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    judge_base_url: HttpUrl
    judge_model: str
    judge_api_key: SecretStr | None = None
    judge_timeout_seconds: PositiveFloat = 45


def main() -> None:
    arguments = _parse_arguments()
    try:
        settings = EvaluationSettings()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(e['loc'][0]).upper()}: {e['msg']}" for e in error.errors()))

    entries = asyncio.run(_run_evaluation(settings, arguments.concurrency))
    results = [entry for entry in entries if isinstance(entry, CaseResult)]
    if arguments.print_verdicts:
        print(*map(format_verdict, results), sep="\n")
    print(f"{settings.judge_model}, {len(entries)} model-labelled cases, faults in points of 100\n")
    print(format_report(entries))
    if not results:
        sys.exit("No case got valid output. Check JUDGE_BASE_URL and JUDGE_MODEL.")


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        description="Measure the model JUDGE_MODEL at JUDGE_BASE_URL on model-labelled cases."
    )
    parser.add_argument(
        "--concurrency", type=int, default=1, help="cases judged at once (default: 1)"
    )
    parser.add_argument(
        "--print-verdicts", action="store_true", help="print each verdict before the report"
    )
    arguments = parser.parse_args()
    if arguments.concurrency < 1:
        parser.error("--concurrency must be at least 1")
    return arguments


async def _run_evaluation(
    settings: EvaluationSettings, concurrency: int
) -> list[CaseResult | CaseFailure]:
    judge = ModelJudge(
        base_url=str(settings.judge_base_url),
        model=settings.judge_model,
        api_key=settings.judge_api_key.get_secret_value() if settings.judge_api_key else None,
        timeout_seconds=settings.judge_timeout_seconds,
    )
    try:
        return await evaluate_cases(
            judge=judge,
            cases=load_labelled_cases(),
            concurrency=concurrency,
            timeout_seconds=settings.judge_timeout_seconds,
        )
    finally:
        await judge.close()
