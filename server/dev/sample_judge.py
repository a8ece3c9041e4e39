"""A rule-based `Judge` for development, which picks a sample verdict by topic.

Directives in a statement: `[slow]`, `[malformed]`, `[unscored]` and, for side A, `[fault=70]`.
"""

import asyncio
import random
import re
from pathlib import Path
from string import Template

import yaml
from pydantic import BaseModel

from gavelpaw.judging.judge import CaseInput
from gavelpaw.judging.placeholders import PLACEHOLDER_A, PLACEHOLDER_B
from gavelpaw.judging.verdict import EVEN_FAULT_PERCENT, UNSCORED_VERDICT, VerdictContent

SLOW_DELAY_SECONDS = 20
MALFORMED_OUTPUT = '{"isScored": true, "faultA": '

_FAULT_DIRECTIVE = re.compile(r"\[fault=(100|\d{1,2})\]")
_ADMISSION = re.compile(
    r"\b(?:sorry|my fault|my bad|i (?:forgot|admit|promised|should(?:n.?t)? have|snapped|know i))",
    re.IGNORECASE,
)
_FAULT_PER_ADMISSION = 10
_TITLE_KEYWORD_WEIGHT = 3


class _RoleText(BaseModel):
    hurt: str
    advice: str


class _Topic(BaseModel):
    keywords: str
    openings: list[str]
    finding: str
    major: _RoleText
    minor: _RoleText
    joint_actions: list[str]

    def count_keywords(self, text: str) -> int:
        return len(re.findall(rf"\b(?:{'|'.join(self.keywords.split())})", text, re.IGNORECASE))


class _Samples(BaseModel):
    notice: str
    even_finding: str
    topics: dict[str, _Topic]


_SAMPLES = _Samples.model_validate(
    yaml.safe_load(Path(__file__).with_name("sample_verdicts.yaml").read_text(encoding="utf-8"))
)


class SampleJudge:
    def __init__(self, *, delay_seconds: float) -> None:
        self._delay_seconds = delay_seconds

    async def judge(self, case: CaseInput) -> str:
        statements = f"{case.statement_a.public_text} {case.statement_b.public_text}"
        await asyncio.sleep(SLOW_DELAY_SECONDS if "[slow]" in statements else self._delay_seconds)
        if "[malformed]" in statements:
            return MALFORMED_OUTPUT
        verdict = UNSCORED_VERDICT if "[unscored]" in statements else build_sample_verdict(case)
        return verdict.model_dump_json(by_alias=True)


def build_sample_verdict(case: CaseInput) -> VerdictContent:
    """Return the same verdict whenever the title and the statements are the same."""
    generator = random.Random("\n".join(case.public_texts))
    topic = _select_topic(case)
    opening, joint_action = generator.choice(topic.openings), generator.choice(topic.joint_actions)
    fault_a = _estimate_fault_a(case, generator)
    is_a_major = fault_a > EVEN_FAULT_PERCENT
    role_a, role_b = (topic.major, topic.minor) if is_a_major else (topic.minor, topic.major)
    major, minor = (PLACEHOLDER_A, PLACEHOLDER_B) if is_a_major else (PLACEHOLDER_B, PLACEHOLDER_A)
    finding = _SAMPLES.even_finding if fault_a == EVEN_FAULT_PERCENT else topic.finding

    def fill_roles(text: str) -> str:
        return Template(text).substitute(major=major, minor=minor)

    return VerdictContent(
        is_scored=True,
        fault_a=fault_a,
        fault_b=100 - fault_a,
        summary=fill_roles(f"{opening} {finding} {_SAMPLES.notice}"),
        hurt_a=fill_roles(role_a.hurt),
        hurt_b=fill_roles(role_b.hurt),
        advice_a=fill_roles(role_a.advice),
        advice_b=fill_roles(role_b.advice),
        joint_action=fill_roles(joint_action),
    )


def _select_topic(case: CaseInput) -> _Topic:
    """Return the topic with the most keywords. The first topic, a general one, wins a tie."""
    all_text = " ".join(case.public_texts)
    return max(
        _SAMPLES.topics.values(),
        key=lambda topic: (
            _TITLE_KEYWORD_WEIGHT * topic.count_keywords(case.title)
            + topic.count_keywords(all_text)
        ),
    )


def _estimate_fault_a(case: CaseInput, generator: random.Random) -> int:
    text_a, text_b = case.statement_a.public_text, case.statement_b.public_text
    if directive := _FAULT_DIRECTIVE.search(text_a):
        return int(directive[1])
    admission_difference = len(_ADMISSION.findall(text_a)) - len(_ADMISSION.findall(text_b))
    if admission_difference == 0:
        return generator.choice([35, 40, 45, 50, 55, 60])
    offset = min(abs(admission_difference), 3) * _FAULT_PER_ADMISSION + generator.choice([0, 5])
    return EVEN_FAULT_PERCENT + (offset if admission_difference > 0 else -offset)
