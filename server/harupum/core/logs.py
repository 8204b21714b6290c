"""Logging that omits IP addresses, query strings, tokens and row values, whichever library logs."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

_QUERY_STRING = r"(?<=\?)[^\s=?]+=\S*"
_SESSION_TOKEN = r"\beyJ[\w.-]+"
_IPV4_ADDRESS = r"\b\d{1,3}(?:\.\d{1,3}){3}\b"
_FULL_IPV6_ADDRESS = r"\b(?:[0-9a-f]{1,4}:){7}[0-9a-f]{1,4}\b"
_SHORT_IPV6_ADDRESS = r"(?<![\w:)])[0-9a-f:]{0,34}::[0-9a-f:.]{1,34}(?!\w)"
# PostgreSQL quotes row values and parameters in these parts of an error message.
_DATABASE_ERROR_VALUES = (
    r"(?:(?<=DETAIL:  )|(?<=CONTEXT:  ))(?s:.*?)(?=\n\[SQL: |\n\nThe above |\Z)"
)
_PRIVATE_VALUE = re.compile(
    "|".join(
        [
            _QUERY_STRING,
            _SESSION_TOKEN,
            _DATABASE_ERROR_VALUES,
            _FULL_IPV6_ADDRESS,
            _SHORT_IPV6_ADDRESS,
            _IPV4_ADDRESS,
        ]
    )
)


class RedactingFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        return _PRIVATE_VALUE.sub("[redacted]", super().format(record))


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=level, handlers=[handler])
