"""Runs labelled cases through `ModelJudge`, with one attempt each."""

import asyncio
import time
from dataclasses import dataclass

from tqdm.asyncio import tqdm

from gavelpaw.evaluation.dataset import LabelledCase
from gavelpaw.judging.errors import JudgingError
from gavelpaw.judging.model_judge import CaseAssessment, ModelJudge
from gavelpaw.judging.verdict import VerdictContent


@dataclass(frozen=True)
class CaseResult:
    labelled: LabelledCase
    assessment: CaseAssessment
    verdict: VerdictContent
    latency_seconds: float


@dataclass(frozen=True)
class CaseFailure:
    labelled: LabelledCase
    message: str


async def evaluate_cases(
    *, judge: ModelJudge, cases: list[LabelledCase], concurrency: int, timeout_seconds: float
) -> list[CaseResult | CaseFailure]:
    """Return one entry for each of `cases`, in order, showing progress on standard error."""
    semaphore = asyncio.Semaphore(concurrency)

    async def evaluate_with_semaphore(labelled: LabelledCase) -> CaseResult | CaseFailure:
        async with semaphore:
            return await _evaluate_case(judge, labelled, timeout_seconds)

    return list(
        await tqdm.gather(*map(evaluate_with_semaphore, cases), desc="Judging", unit="case")
    )


async def _evaluate_case(
    judge: ModelJudge, labelled: LabelledCase, timeout_seconds: float
) -> CaseResult | CaseFailure:
    started_at = time.perf_counter()
    try:
        async with asyncio.timeout(timeout_seconds):
            assessment = await judge.assess_case(labelled.case)
            verdict = await judge.write_verdict(labelled.case, assessment)
    except TimeoutError:
        return CaseFailure(labelled, f"timeout: no verdict in {timeout_seconds} s")
    except JudgingError as error:
        return CaseFailure(labelled, str(error))
    return CaseResult(labelled, assessment, verdict, time.perf_counter() - started_at)
