import pytest

from gavelpaw.judging import service
from tests.fakes.model_server import ModelServer
from tests.judging.builders import open_model_judge


@pytest.fixture
async def model_server():
    async with ModelServer() as server:
        yield server


@pytest.fixture
async def model_judge(model_server):
    async with open_model_judge(model_server) as judge:
        yield judge


@pytest.fixture
def judge_case(model_judge):
    """Judges a case with the scripted model, as the worker does."""
    return lambda case: service.produce_verdict(judge=model_judge, case=case, timeout_seconds=30)


@pytest.fixture(autouse=True)
def remove_retry_delay(monkeypatch):
    monkeypatch.setattr(service, "UNAVAILABLE_RETRY_DELAY_SECONDS", 0)
