"""`gavelpaw-evaluate`: measures a model on the labelled cases, to help an operator choose one."""

import argparse
import asyncio
import sys

from pydantic import ValidationError

from gavelpaw.evaluation.dataset import load_labelled_cases
from gavelpaw.evaluation.report import format_report, format_verdict
from gavelpaw.evaluation.runner import CaseFailure, CaseResult, evaluate_cases
from gavelpaw.judging.factory import create_model_judge
from gavelpaw.settings import ModelSettings


def main() -> None:
    arguments = _parse_arguments()
    try:
        settings = ModelSettings()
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
    settings: ModelSettings, concurrency: int
) -> list[CaseResult | CaseFailure]:
    judge = create_model_judge(settings)
    try:
        return await evaluate_cases(
            judge=judge,
            cases=load_labelled_cases(),
            concurrency=concurrency,
            timeout_seconds=settings.judge_timeout_seconds,
        )
    finally:
        await judge.close()
