"""Refuses user text that contains one of the configured words."""

import re
import unicodedata
from functools import cache

from conteo.config import Settings
from conteo.errors import ApiError, ErrorCode

IGNORED_CATEGORIES = ("Mn", "Cf")  # Accents and zero-width characters.


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    kept = (char for char in decomposed if unicodedata.category(char) not in IGNORED_CATEGORIES)
    return unicodedata.normalize("NFC", "".join(kept))


def create_word_pattern(word: str) -> str:
    escaped = re.escape(fold_text(word))
    # Chinese, Japanese and Korean put no space around a word, so those match anywhere.
    if unicodedata.east_asian_width(word[0]) == "W":
        return escaped
    return rf"(?<![^\W\d_]){escaped}(?![^\W\d_])"


@cache
def compile_filter(words: tuple[str, ...]) -> re.Pattern[str]:
    return re.compile("|".join(map(create_word_pattern, words)))


def reject_blocked_words(settings: Settings, text: str) -> None:
    """Raises `blocked_word` on a whole-word match, ignoring case and accents."""
    words = tuple(settings.blocked_words)
    if words and compile_filter(words).search(fold_text(text)):
        raise ApiError(ErrorCode.BLOCKED_WORD, "The text contains a blocked word.")
