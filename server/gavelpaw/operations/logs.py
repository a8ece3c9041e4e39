"""JSON logs on standard output, for structlog and for libraries that use `logging`."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict

# These log URLs or connection details at INFO. `RequestLogMiddleware` replaces the access log.
QUIET_LOGGERS = ["httpx", "httpx2", "openai", "uvicorn", "uvicorn.access", "uvicorn.error"]


def describe_exception(_logger: object, _method: str, event: EventDict) -> EventDict:
    """Log an exception's types and stack, never its message, which can quote user text."""
    _, error, trace = event.pop("exc_info", None) or (None, None, None)
    if error is not None:
        frames = traceback.extract_tb(trace)
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
        event["exception_types"] = []
        while error is not None:
            event["exception_types"].append(type(error).__name__)
            error = error.__cause__
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(),
            describe_exception,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def route_structlog_to_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.render_to_log_kwargs],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )


def configure_logging() -> None:
    route_structlog_to_logging()
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name in QUIET_LOGGERS:
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)
