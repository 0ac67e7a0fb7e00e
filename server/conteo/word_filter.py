"""Refuses user text that contains one of the configured words."""

import re
import unicodedata
from functools import cache

from conteo.config import Settings
from conteo.errors import ApiError, ErrorCode

IGNORED_CATEGORIES = ("Mn", "Cf")  # Accents and zero-width characters.
# A letter of a script that separates its words: not Chinese, Japanese or Korean.
SPACED_SCRIPT_LETTER = r"[^\W\d_\u2e80-\ud7ff]"


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    kept = (char for char in decomposed if unicodedata.category(char) not in IGNORED_CATEGORIES)
    return unicodedata.normalize("NFC", "".join(kept))


def create_word_pattern(word: str) -> str:
    escaped = re.escape(fold_text(word))
    # Chinese, Japanese and Korean put no space around a word, so those match anywhere.
    if unicodedata.east_asian_width(word[0]) == "W":
        return escaped
    return rf"(?<!{SPACED_SCRIPT_LETTER}){escaped}(?!{SPACED_SCRIPT_LETTER})"


@cache
def compile_filter(words: tuple[str, ...]) -> re.Pattern[str]:
    return re.compile("|".join(map(create_word_pattern, words)))


def contains_blocked_word(settings: Settings, text: str) -> bool:
    """Matches whole words, ignoring case and accents."""
    words = tuple(settings.blocked_words)
    return bool(words and compile_filter(words).search(fold_text(text)))


def reject_blocked_words(settings: Settings, text: str) -> None:
    if contains_blocked_word(settings, text):
        raise ApiError(ErrorCode.BLOCKED_WORD, "The text contains a blocked word.")


def filter_song_title(settings: Settings, title: str | None) -> str | None:
    """Drops a title with a blocked word. Refusing it would blame text that the user never typed."""
    return title if title and not contains_blocked_word(settings, title) else None
