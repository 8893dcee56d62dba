"""Supported languages and translated text."""

from enum import StrEnum
from typing import NotRequired

from pydantic import ConfigDict, with_config
from typing_extensions import TypedDict


class Language(StrEnum):
    EN = "en"
    ES = "es"
    PT = "pt"
    FR = "fr"


# Inside a ResponseModel, Pydantic's schema would otherwise mark every language as required.
OPTIONAL_KEYS_CONFIG = ConfigDict(json_schema_extra={"required": ["en"]})


@with_config(OPTIONAL_KEYS_CONFIG)
class LanguageMap(TypedDict):
    en: str
    es: NotRequired[str]
    pt: NotRequired[str]
    fr: NotRequired[str]


@with_config(OPTIONAL_KEYS_CONFIG)
class LanguageListMap(TypedDict):
    en: list[str]
    es: NotRequired[list[str]]
    pt: NotRequired[list[str]]
    fr: NotRequired[list[str]]


def select_translation(language_map: LanguageMap, language: Language) -> str:
    """Return the text for `language`, or the English text when it is missing or empty."""
    return str(language_map.get(language.value) or language_map["en"])
