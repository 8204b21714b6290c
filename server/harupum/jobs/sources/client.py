"""HTTP and JSON access for the adapters. The API key is in each URL and must not leave here."""

import json
import logging
from collections.abc import Mapping
from http import HTTPStatus
from urllib.parse import quote_plus

import requests
from requests.adapters import HTTPAdapter
from urllib3.util import Retry

from harupum.jobs.sources.base import JobSourceError

REQUEST_TIMEOUT_SECONDS = 30
RETRY_POLICY = Retry(
    total=2, backoff_factor=1, status_forcelist=[502, 503, 504], respect_retry_after_header=False
)

# urllib3 logs the request URL at the DEBUG level, and at WARNING when it retries.
logging.getLogger("urllib3").setLevel(logging.ERROR)


class SourceClient:
    def __init__(self, url: str, key_parameter: str, api_key: str) -> None:
        self._url = url
        self._key_parameter = key_parameter
        self._api_key = api_key
        self._session = requests.Session()
        self._session.mount(url, HTTPAdapter(max_retries=RETRY_POLICY))

    def fetch_body(self, parameters: Mapping[str, str | int], media_type: str = "*/*") -> bytes:
        try:
            response = self._session.get(
                self._url,
                params={self._key_parameter: self._api_key, **parameters},
                headers={"Accept": media_type},
                timeout=REQUEST_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The text of a requests exception includes the URL.
            raise JobSourceError(f"Request failed with {type(error).__name__}") from None
        if response.status_code != HTTPStatus.OK:
            raise JobSourceError(f"Request failed with HTTP status {response.status_code}")
        return response.content

    def fetch_json(self, parameters: Mapping[str, str | int], media_type: str = "*/*") -> object:
        """Decode the body as JSON whatever its Content-Type is; Jobaba labels it text/html."""
        body = self.fetch_body(parameters, media_type)
        try:
            return json.loads(body)
        except ValueError:
            raise JobSourceError("Response body is not JSON") from None

    def create_api_error(self, code: str, message: str) -> JobSourceError:
        """Describe an error body, without the API key in case the source echoes it."""
        description = " ".join(filter(None, ["API error", code])) + f": {message}"
        for secret in (self._api_key, quote_plus(self._api_key)):
            description = description.replace(secret, "[key]")
        return JobSourceError(description)


def get_json_value(document: object, *path: str | int) -> object:
    """Return the value at `path` (object keys and array indexes), or None if there is none."""
    for step in path:
        if isinstance(document, dict):
            document = document.get(step)
        elif isinstance(document, list) and isinstance(step, int) and step < len(document):
            document = document[step]
        else:
            return None
    return document


def get_json_text(document: object, *path: str | int) -> str:
    """Return the string or integer at `path` as trimmed text, and anything else as ""."""
    value = get_json_value(document, *path)
    return str(value).strip() if isinstance(value, str | int) else ""
