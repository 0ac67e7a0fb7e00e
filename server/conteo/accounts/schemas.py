import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from conteo.locales import LanguageTag, Locale
from conteo.schemas import MAX_INTEGER, ApiModel, Line

HANDLE_PATTERN = re.compile(r"[\w.-]{3,24}")
# The Hangul fillers count as letters, but draw nothing.
INVISIBLE_LETTER = re.compile(r"[\u115f\u1160]")
HANDLE_RULE = "3 to 24 letters, digits, underscores, periods or hyphens"


def normalize_handle(text: str) -> str:
    handle = unicodedata.normalize("NFKC", text).removeprefix("@")
    if not HANDLE_PATTERN.fullmatch(handle) or INVISIBLE_LETTER.search(handle):
        raise ValueError(f"must be {HANDLE_RULE}")
    return handle


Handle = Annotated[Line, AfterValidator(normalize_handle), Field(description=HANDLE_RULE)]


class Account(ApiModel):
    id: UUID
    email: str
    handle: str | None
    locale: Locale
    created_at: datetime
    analyses_used: int
    is_pro: bool
    pro_until: datetime | None
    has_accepted_rules: bool
    is_suspended: bool


class AccountUpdate(ApiModel):
    handle: Handle | None = None
    locale: LanguageTag | None = None


class Counter(ApiModel):
    analyses_used: int = Field(ge=0, le=MAX_INTEGER, strict=True)
