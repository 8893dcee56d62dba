"""Logging of the production processes.

Exception messages and library log arguments can hold row values, addresses and tokens, so text is
written only when its source is known to be free of them.
"""

import logging
import re
import sys
import traceback
from types import TracebackType

ACCESS_LOGGER = "uvicorn.access"
SERVER_LOGGER = "uvicorn.error"
APPLICATION_LOGGER = "terrafolia"
# These attach their own handler unless they already have a level.
SOCKET_LOGGERS = ("socketio.server", "engineio.server")

LOGGABLE_PATH_PATTERN = re.compile(r"[a-z0-9/.-]+")
OMITTED = "[omitted]"


def is_record_allowed(record: logging.LogRecord) -> bool:
    """Below INFO, uvicorn logs headers and frames. Its WebSocket lines hold the client address."""
    if record.name.partition(".")[0] not in (APPLICATION_LOGGER, "uvicorn"):
        return record.levelno >= logging.WARNING
    return record.levelno >= logging.INFO and '"WebSocket' not in str(record.msg)


def format_message(record: logging.LogRecord) -> str:
    match record.args:
        case (_client, method, str(target), _version, status) if record.name == ACCESS_LOGGER:
            path = target.partition("?")[0]
            is_loggable = status != 404 and LOGGABLE_PATH_PATTERN.fullmatch(path)
            return f"{method} {path if is_loggable else OMITTED} {status}"
    if record.name == SERVER_LOGGER or record.name.partition(".")[0] == APPLICATION_LOGGER:
        return record.getMessage().rstrip()
    # With arguments, `msg` is a template from the library's source. Without, it can hold values.
    return f"{record.msg if record.args else OMITTED} ({record.filename}:{record.lineno})"


def format_exception_chain(error: BaseException | None) -> str:
    """Return the type, SQLSTATE and stack of `error` and of its causes, without their messages."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    sections = []
    for item in chain:
        sql_state = getattr(item, "sqlstate", None)
        title = f"{type(item).__module__}.{type(item).__qualname__}"
        title += f" (SQLSTATE {sql_state})" if sql_state else ""
        sections.append(f"{title}\n{''.join(traceback.format_tb(item.__traceback__))}")
    return "Caused by ".join(sections).rstrip()


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = f"{self.formatTime(record)} {record.levelname} {record.name} "
        line += format_message(record)
        return f"{line}\n{format_exception_chain(record.exc_info[1])}" if record.exc_info else line


def log_uncaught_exception(
    _error_class: type[BaseException], error: BaseException, _traceback: TracebackType | None
) -> None:
    logging.getLogger(__name__).critical("Uncaught exception", exc_info=error)


def configure_logging() -> None:
    """Replace every handler, those of uvicorn's `--log-config` included, with one on stderr."""
    for name in list(logging.root.manager.loggerDict):
        logger = logging.getLogger(name)
        # uvicorn implements --no-access-log as an access logger without handlers.
        if logger.handlers:
            logger.handlers.clear()
            logger.propagate = True
    for name in SOCKET_LOGGERS:
        logging.getLogger(name).setLevel(logging.ERROR)
    logging.getLogger(APPLICATION_LOGGER).setLevel(logging.INFO)

    handler = logging.StreamHandler()
    handler.addFilter(is_record_allowed)
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    sys.excepthook = log_uncaught_exception
