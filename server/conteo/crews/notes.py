"""The note file, version 1, as docs/note-format.md specifies it."""

import json
from typing import Annotated, Literal, Self

from pydantic import Field, PlainSerializer, ValidationError, model_validator

from conteo.errors import ApiError, ErrorCode
from conteo.grids.beats import (
    AscendingIntegers,
    BeatTimes,
    Bpm,
    NonNegativeInteger,
    validate_ascending,
)
from conteo.schemas import ApiModel, Line, SanitizedLine

MAX_NOTE_BYTES = 2 * 1024 * 1024

DanceStyle = Literal["bachata", "salsa"]
# Writes 1 and not 1.0, as the app does, so that storing a note cannot push it over the size limit.
COMPACT_NUMBER = PlainSerializer(lambda value: int(value) if value.is_integer() else value)
StageCoordinate = Annotated[float, Field(ge=0, le=1), COMPACT_NUMBER]


class NoteGrid(ApiModel):
    bpm: Annotated[Bpm, COMPACT_NUMBER]
    first_beat_ms: NonNegativeInteger
    beat_times_ms: BeatTimes
    phrase_starts: AscendingIntegers = Field(min_length=1)
    phrase_names: list[Annotated[str, Field(max_length=24)] | None] = Field(fail_fast=True)
    source: Literal["auto", "manual", "community"]
    community_grid_id: str | None = Field(max_length=64)

    @model_validator(mode="after")
    def require_name_per_phrase(self) -> Self:
        if len(self.phrase_names) != len(self.phrase_starts):
            raise ValueError("phraseNames must have one entry per phrase start")
        return self


class Memo(ApiModel):
    beat_index: NonNegativeInteger
    text: str = Field(max_length=200)


class Dancer(ApiModel):
    id: str = Field(min_length=1, max_length=36)
    label: str = Field(max_length=3)
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")


class DancerPosition(ApiModel):
    dancer_id: str
    x: StageCoordinate
    y: StageCoordinate


class Keyframe(ApiModel):
    beat_index: NonNegativeInteger
    positions: list[DancerPosition] = Field(fail_fast=True)


class Formation(ApiModel):
    dancers: list[Dancer] = Field(min_length=2, max_length=24)
    keyframes: list[Keyframe] = Field(fail_fast=True)

    @model_validator(mode="after")
    def validate_keyframes(self) -> Self:
        dancer_ids = [dancer.id for dancer in self.dancers]
        if len(set(dancer_ids)) != len(dancer_ids):
            raise ValueError("dancer ids must be unique")
        validate_ascending([keyframe.beat_index for keyframe in self.keyframes])
        for keyframe in self.keyframes:
            if [position.dancer_id for position in keyframe.positions] != dancer_ids:
                raise ValueError("a keyframe must have one position per dancer, in their order")
        return self


class Note(ApiModel):
    format: Literal["dancenote"]
    version: Literal[1]
    fingerprint: Line = Field(min_length=1, max_length=64)
    title: SanitizedLine = Field(max_length=120)
    slot_name: SanitizedLine = Field(max_length=40)
    style: DanceStyle
    duration_ms: NonNegativeInteger
    grid: NoteGrid
    memos: list[Memo] = Field(fail_fast=True)
    formation: Formation | None = None

    @model_validator(mode="after")
    def validate_beat_indices(self) -> Self:
        keyframes = self.formation.keyframes if self.formation else []
        beat_indices = [
            *self.grid.phrase_starts,
            *(memo.beat_index for memo in self.memos),
            *(keyframe.beat_index for keyframe in keyframes),
        ]
        if max(beat_indices) >= len(self.grid.beat_times_ms):
            raise ValueError("every phrase start and beatIndex must be an index of beatTimesMs")
        if len({memo.beat_index for memo in self.memos}) != len(self.memos):
            raise ValueError("memos must have distinct beatIndex values")
        return self


def replace_lone_surrogates(content: bytes) -> bytes:
    """A keyboard can leave half of an emoji in a memo. The app accepts that; pydantic does not."""
    try:
        return json.dumps(json.loads(content), ensure_ascii=False).encode(errors="replace")
    except (ValueError, RecursionError) as error:
        raise ApiError(ErrorCode.INVALID_NOTE, "file: not valid JSON") from error


def parse_note(content: bytes) -> Note:
    """Drops unknown keys, so a note that is serialized again holds nothing but a note."""
    if len(content) > MAX_NOTE_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The note exceeds {MAX_NOTE_BYTES} bytes.")
    try:
        return Note.model_validate_json(replace_lone_surrogates(content))
    except ValidationError as error:
        problem = error.errors(include_input=False)[0]
        location = ".".join(map(str, ("file", *problem["loc"])))
        raise ApiError(ErrorCode.INVALID_NOTE, f"{location}: {problem['msg']}") from error


def serialize_note(note: Note) -> bytes:
    return note.model_dump_json(by_alias=True, exclude_unset=True).encode()
