from typing import Annotated, Literal, get_args

from pydantic import Field

from conteo.schemas import Line

Locale = Literal["en", "es", "pt", "fr", "de", "it", "pl", "ko", "ja", "zh-Hans"]
LanguageTag = Annotated[Line, Field(max_length=35, description="A BCP 47 tag, such as pt-BR")]

DEFAULT_LOCALE: Locale = "en"


def get_language(language_tag: str) -> str:
    return language_tag.replace("_", "-").partition("-")[0].lower()


LOCALES_BY_LANGUAGE: dict[str, Locale] = {
    get_language(locale): locale for locale in get_args(Locale)
}


def resolve_locale(language_tag: str | None) -> Locale:
    """Returns the supported locale of the tag's language, or English."""
    return LOCALES_BY_LANGUAGE.get(get_language(language_tag or ""), DEFAULT_LOCALE)
