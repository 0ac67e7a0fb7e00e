"""Wire models of community grids."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from conteo.grids.beats import MAX_BPM, MIN_BEAT_COUNT, AscendingIntegers, BeatTimes, Bpm
from conteo.schemas import ApiModel

MS_PER_MINUTE = 60_000
MAX_DURATION_MINUTES = 180
MAX_TIME_MS = MAX_DURATION_MINUTES * MS_PER_MINUTE
MAX_BEAT_COUNT = MAX_DURATION_MINUTES * MAX_BPM
MAX_PHRASE_COUNT = 2000
DEFAULT_PHRASE_BEAT_COUNT = 32

VideoId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{11}$")]


class GridRequest(ApiModel):
    video_id: VideoId
    bpm: Bpm
    first_beat_ms: int = Field(ge=0, le=MAX_TIME_MS, description="The time of a count of 1.")
    phrase_starts: AscendingIntegers = Field(min_length=1, max_length=MAX_PHRASE_COUNT)
    beat_count: int | None = Field(
        default=None,
        ge=MIN_BEAT_COUNT,
        le=MAX_BEAT_COUNT,
        description="Defaults to the length of beatTimesMs, or to a last phrase of 32 beats.",
    )
    beat_times_ms: Annotated[BeatTimes, Field(max_length=MAX_BEAT_COUNT)] | None = Field(
        default=None, description="Null when the beats are evenly spaced through firstBeatMs."
    )

    def get_beat_count(self) -> int:
        if self.beat_times_ms is not None:
            return len(self.beat_times_ms)
        first_beat_index = int(self.first_beat_ms * self.bpm / MS_PER_MINUTE)
        last_start = max(first_beat_index, self.phrase_starts[-1])
        return self.beat_count or last_start + DEFAULT_PHRASE_BEAT_COUNT

    def get_end_ms(self) -> float:
        if self.beat_times_ms is not None:
            return self.beat_times_ms[-1]
        return self.get_beat_count() * MS_PER_MINUTE / self.bpm

    @model_validator(mode="after")
    def validate_beats(self) -> Self:
        if self.beat_count not in (None, self.get_beat_count()):
            raise ValueError("beatCount must equal the length of beatTimesMs")
        if self.phrase_starts[-1] >= self.get_beat_count():
            raise ValueError(f"phraseStarts must be below the beat count, {self.get_beat_count()}")
        if not self.first_beat_ms <= self.get_end_ms() <= MAX_TIME_MS:
            raise ValueError(f"the beats must end between firstBeatMs and {MAX_TIME_MS} ms")
        return self


class GridSummary(ApiModel):
    id: UUID
    video_id: str
    author_id: UUID
    author_handle: str
    is_own: bool
    bpm: float
    first_beat_ms: int
    beat_count: int
    phrase_starts: list[int]
    phrase_beat_counts: list[int]
    use_count: int
    created_at: datetime


class GridResponse(GridSummary):
    beat_times_ms: list[int] | None
