"""One schema-constrained call to an OpenAI-compatible chat completions server."""

import json
from dataclasses import dataclass
from functools import cached_property
from importlib import resources
from typing import Generic, TypeVar

import openai
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import BaseModel, Field, ValidationError

from gavelpaw.judging.errors import FailureReason, JudgingError

OutputT = TypeVar("OutputT", bound=BaseModel)

# The openai package needs a key, and reads OPENAI_API_KEY when it is given none.
_ABSENT_API_KEY = "none"
# These would otherwise carry OPENAI_ORG_ID and OPENAI_PROJECT_ID.
_OMITTED_HEADERS = {"OpenAI-Organization": openai.omit, "OpenAI-Project": openai.omit}


@dataclass(frozen=True)
class ModelStep(Generic[OutputT]):
    """A kind of model call. Its system prompt is the file `prompts/<name>.md`."""

    name: str
    output_type: type[OutputT]
    max_tokens: int
    temperature: float

    @cached_property
    def system_prompt(self) -> str:
        prompt_file = resources.files("gavelpaw.judging") / "prompts" / f"{self.name}.md"
        return prompt_file.read_text(encoding="utf-8")

    @cached_property
    def response_format(self) -> ResponseFormatJSONSchema:
        schema = self.output_type.model_json_schema()
        return {
            "type": "json_schema",
            "json_schema": {"name": self.name, "strict": True, "schema": schema},
        }


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    finish_reason: str
    message: _Message


class _Completion(BaseModel):
    """The part of a response that is read. The openai package does not validate responses."""

    choices: list[_Choice] = Field(min_length=1)


class ModelClient:
    def __init__(
        self, *, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        api_key = api_key or _ABSENT_API_KEY
        self._model = model
        self._client = openai.AsyncOpenAI(
            base_url=base_url,
            api_key=api_key,
            # An explicit header takes precedence over one in OPENAI_CUSTOM_HEADERS.
            default_headers={"Authorization": f"Bearer {api_key}"},
            timeout=timeout_seconds,
            max_retries=0,
            # User text goes to base_url only: no redirect, and no proxy from the environment.
            http_client=openai.DefaultAsyncHttpxClient(follow_redirects=False, trust_env=False),
        )
        self._completions = self._client.chat.completions.with_raw_response

    async def run_step(self, step: ModelStep[OutputT], payload: object) -> OutputT:
        """Send `payload` as a JSON user message. Errors drop their cause, which may quote it."""
        try:
            response = await self._completions.create(
                model=self._model,
                messages=[
                    {"role": "system", "content": step.system_prompt},
                    {"role": "user", "content": json.dumps(payload, ensure_ascii=False)},
                ],
                response_format=step.response_format,
                max_tokens=step.max_tokens,
                temperature=step.temperature,
                extra_headers=_OMITTED_HEADERS,
            )
        except openai.APITimeoutError:
            raise JudgingError(FailureReason.TIMEOUT, f"{step.name} timed out") from None
        except openai.APIConnectionError:
            detail = f"{step.name} could not reach the model server"
            raise JudgingError(FailureReason.UNAVAILABLE, detail) from None
        except openai.APIStatusError as error:
            detail = f"{step.name} got HTTP {error.status_code}"
            raise JudgingError(FailureReason.UNAVAILABLE, detail) from None
        return _parse_output(step, response.content)

    async def close(self) -> None:
        await self._client.close()


def _parse_output(step: ModelStep[OutputT], response_body: bytes) -> OutputT:
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
        if choice.finish_reason != "stop":
            detail = f"{step.name} did not finish with 'stop'"
            raise JudgingError(FailureReason.INVALID_OUTPUT, detail)
        return step.output_type.model_validate_json(choice.message.content)
    except ValidationError:
        detail = f"{step.name} output does not match its schema"
        raise JudgingError(FailureReason.INVALID_OUTPUT, detail) from None
