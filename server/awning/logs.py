"""JSON logs that hold no IP address, search text, coordinates or credential."""

import logging
import sys
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict

# Below WARNING these log URLs with search text, client addresses, SQL or every scheduler tick.
VERBOSE_LOGGER_NAMES = ("apscheduler", "httpcore", "httpx", "sqlalchemy", "uvicorn", "websockets")


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message: database, HTTP and validation errors quote the data that caused them."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if sqlstate := getattr(error, "sqlstate", None):
        description["sqlstate"] = sqlstate
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    if error.__cause__ is not None and error.__cause__ is not error:
        description["cause"] = describe_exception(error.__cause__)
    return description


def render_exception(logger: object, method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = describe_exception(error)
        # asyncio appends the exception's repr to its message on further lines.
        event["event"] = event["event"].partition("\n")[0]
    return event


def configure_logging(level: str) -> None:
    """Write the records of structlog and of the standard library to stderr, one object a line."""
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso", utc=True),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            render_exception,
            structlog.processors.JSONRenderer(),
        ]
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(max(logging.WARNING, logging.root.level))
