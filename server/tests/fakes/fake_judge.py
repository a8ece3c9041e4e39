import asyncio
import json

from gavelpaw.judging.placeholders import PLACEHOLDER_A, PLACEHOLDER_B
from gavelpaw.judging.verdict import UNSCORED_VERDICT

MALFORMED_JSON = '{"isScored": true, "faultA": 6'
UNSCORED_JSON = UNSCORED_VERDICT.model_dump_json(by_alias=True)


def build_verdict_json(fault_a=60, **overrides):
    """Return a valid scored verdict. `overrides` take camelCase field names."""
    verdict = {
        "isScored": True,
        "faultA": fault_a,
        "faultB": 100 - fault_a,
        "summary": f"{PLACEHOLDER_A} promised and {PLACEHOLDER_B} waited.",
        "hurtA": f"{PLACEHOLDER_A} felt rushed.",
        "hurtB": f"{PLACEHOLDER_B} felt forgotten.",
        "adviceA": f"Tell {PLACEHOLDER_B} when a plan changes.",
        "adviceB": f"Ask {PLACEHOLDER_A} before assuming.",
        "jointAction": "Cook dinner together.",
    }
    return json.dumps(verdict | overrides)


class FakeJudge:
    """Returns, or raises, each of `outputs` in turn, then `default_output`.

    `cases` records the calls. After `release.clear()`, calls block until `release.set()`.
    """

    def __init__(self, *outputs):
        self.outputs = list(outputs)
        self.default_output = build_verdict_json()
        self.cases = []
        self.release = asyncio.Event()
        self.release.set()

    async def judge(self, case):
        self.cases.append(case)
        await self.release.wait()
        output = self.outputs.pop(0) if self.outputs else self.default_output
        if isinstance(output, Exception):
            raise output
        return output
