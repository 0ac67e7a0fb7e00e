import re
import secrets
import unicodedata

INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
"""Without the look-alikes 0, O, 1, I and L."""

INVITE_CODE_LENGTH = 8
SEPARATORS = re.compile(r"[\W_]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Ignores case, spaces, any kind of dash, and the full-width forms of East Asian keyboards."""
    return SEPARATORS.sub("", unicodedata.normalize("NFKC", text)).upper()
