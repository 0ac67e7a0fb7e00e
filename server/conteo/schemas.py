"""The base class of wire models, and text types that PostgreSQL can always store."""

import re
import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

MAX_INTEGER = 2**31 - 1
"""The largest value of a PostgreSQL `integer` column."""

MAX_TEXT_LENGTH = 4096
"""Checked first: Unicode normalization takes quadratic time on a run of combining marks."""

CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if len(value) > MAX_TEXT_LENGTH:
        raise ValueError(f"text must have at most {MAX_TEXT_LENGTH} characters")
    if CONTROL_OR_SURROGATE.search(value):
        raise ValueError("text must not contain control characters or lone surrogates")
    return unicodedata.normalize("NFC", value).replace("\r\n", "\n").replace("\r", "\n").strip()


def normalize_line(value: object) -> object:
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def sanitize_line(value: object) -> object:
    if isinstance(value, str):
        value = CONTROL_OR_SURROGATE.sub(" ", value)
    return normalize_line(value)


Text = Annotated[str, BeforeValidator(normalize_text)]
"""Trimmed NFC text. Add limits with `Annotated[Text, Field(max_length=...)]`."""

Line = Annotated[str, BeforeValidator(normalize_line)]
"""`Text` in which each run of whitespace, line breaks included, becomes one space."""


SanitizedLine = Annotated[str, BeforeValidator(sanitize_line)]
"""A `Line` that comes from a file, not a form: refused characters become spaces."""
