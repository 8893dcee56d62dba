"""Supported languages and translated text."""

from enum import StrEnum
from typing import NotRequired

from typing_extensions import TypedDict


class Language(StrEnum):
    EN = "en"
    ES = "es"
    PT = "pt"
    FR = "fr"


class LanguageMap(TypedDict):
    en: str
    es: NotRequired[str]
    pt: NotRequired[str]
    fr: NotRequired[str]


def select_translation(language_map: LanguageMap, language: Language) -> str:
    """Return the text for `language`, or the English text when it is missing or empty."""
    return str(language_map.get(language.value) or language_map["en"])
