from gavelpaw.judging.model_judge import ModelJudge
from gavelpaw.settings import ModelSettings


def create_model_judge(settings: ModelSettings) -> ModelJudge:
    return ModelJudge(
        base_url=str(settings.judge_base_url),
        model=settings.judge_model,
        api_key=settings.judge_api_key,
        timeout_seconds=settings.judge_timeout_seconds,
    )
