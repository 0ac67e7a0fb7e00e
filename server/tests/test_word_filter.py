import pytest

from conteo.errors import ApiError
from conteo.word_filter import reject_blocked_words


@pytest.fixture
def settings(settings):
    settings.blocked_words = ["spam", "Tontería", "垃圾", "a+b"]
    return settings


@pytest.mark.parametrize(
    "text",
    [
        "SPAM!",
        "spam_99",
        "ｓｐａｍ",
        "sp\u200bam",
        "qué tonteria",
        "这是垃圾吗",
        "这是spam吗",
        "a+b",
    ],
)
def test_blocked_word_is_found_however_it_is_typed(settings, text):
    with pytest.raises(ApiError, match="blocked word"):
        reject_blocked_words(settings, text)


@pytest.mark.parametrize("text", ["", "antispam", "spammer", "aab"])
def test_only_whole_words_match(settings, text):
    assert reject_blocked_words(settings, text) is None
