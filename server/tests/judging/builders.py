from contextlib import asynccontextmanager

from gavelpaw.judging.judge import CaseInput, StatementInput
from gavelpaw.judging.model_judge import ModelJudge


def build_case(
    *,
    title="The soaking pan",
    name_a="Jamie",
    name_b="Riley",
    text_a="You promised to wash the pan and left it for two days.",
    text_b="I worked late and was going to do it in the morning.",
    note_a=None,
    note_b=None,
):
    return CaseInput(
        title, StatementInput(name_a, text_a, note_a), StatementInput(name_b, text_b, note_b)
    )


@asynccontextmanager
async def open_model_judge(model_server, *, api_key=None, timeout_seconds=30):
    judge = ModelJudge(
        base_url=model_server.base_url,
        model="scripted",
        api_key=api_key,
        timeout_seconds=timeout_seconds,
    )
    try:
        yield judge
    finally:
        await judge.close()
