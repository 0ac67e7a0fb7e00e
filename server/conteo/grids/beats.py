"""Beat and phrase rules that community grids and attached notes share."""

from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator, Field

from conteo.schemas import MAX_INTEGER

MIN_BPM = 40
MAX_BPM = 240
MIN_BEAT_COUNT = 2
MIN_MEAN_BEAT_MS = 125
"""Half a beat at 240 BPM. A grid that is denser on average was not made for music."""


def validate_ascending(values: list[int]) -> list[int]:
    if any(previous >= value for previous, value in pairwise(values)):
        raise ValueError("values must be strictly ascending")
    return values


def validate_beat_density(times_ms: list[int]) -> list[int]:
    if len(times_ms) < MIN_BEAT_COUNT:
        raise ValueError(f"a grid must have at least {MIN_BEAT_COUNT} beats")
    if times_ms[-1] - times_ms[0] < (len(times_ms) - 1) * MIN_MEAN_BEAT_MS:
        raise ValueError(f"beats must be at least {MIN_MEAN_BEAT_MS} ms apart on average")
    return times_ms


Bpm = Annotated[float, Field(ge=MIN_BPM, le=MAX_BPM)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
AscendingIntegers = Annotated[
    list[NonNegativeInteger], Field(fail_fast=True), AfterValidator(validate_ascending)
]
BeatTimes = Annotated[AscendingIntegers, AfterValidator(validate_beat_density)]


def get_phrase_beat_counts(phrase_starts: list[int], beat_count: int) -> list[int]:
    return [end - start for start, end in pairwise([*phrase_starts, beat_count])]
