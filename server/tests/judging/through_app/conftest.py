import pytest

from tests.support.payloads import COMPLAINT, REPLY, TITLE


@pytest.fixture
def judge(model_judge):
    """The app under test uses `ModelJudge` and the scripted model server."""
    return model_judge


@pytest.fixture
def run_model_trial(jamie, riley, judge_queued_cases):
    """Takes the field names of `build_case`, and returns the id of the finished case."""

    async def file_reply_and_judge(
        *, title=TITLE, text_a=COMPLAINT, text_b=REPLY, note_a=None, note_b=None
    ):
        case_id = await jamie.file_complaint(title=title, statement=text_a, privateNote=note_a)
        await riley.reply(case_id, statement=text_b, privateNote=note_b)
        await judge_queued_cases()
        return case_id

    return file_reply_and_judge
