import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from conteo.accounts.schemas import Account
from conteo.locales import LanguageTag
from conteo.schemas import ApiModel, Line


def normalize_email(email: str) -> str:
    """Returns the lower-case ASCII form, which identifies the account and needs no SMTPUTF8."""
    # Copied text can carry invisible format characters, such as direction marks.
    visible_text = "".join(char for char in email if unicodedata.category(char) != "Cf")
    address = unicodedata.normalize("NFKC", visible_text).strip()
    try:
        result = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("not a valid e-mail address") from error
    return f"{result.ascii_local_part}@{result.ascii_domain}".lower()


def extract_digits(code: str) -> str:
    return re.sub(r"\D", "", unicodedata.normalize("NFKC", code))


Email = Annotated[Line, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email
    locale: LanguageTag | None = None


class CodeVerification(CodeRequest):
    code: Annotated[Line, Field(max_length=64), AfterValidator(extract_digits)]


class SignInResult(ApiModel):
    token: str
    account: Account
