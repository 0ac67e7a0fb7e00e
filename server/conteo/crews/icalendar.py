"""Writes a calendar event as an iCalendar file (RFC 5545)."""

import re
from datetime import UTC, datetime

from conteo.crews.models import CalendarEvent

MAX_LINE_BYTES = 75
SPECIAL_CHARACTERS = re.compile(r"[\\;,]")


def escape_text(text: str) -> str:
    """`text` is a `Line`, so it has no line break to escape."""
    return SPECIAL_CHARACTERS.sub(r"\\\g<0>", text)


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def fold_line(line: str) -> str:
    """Splits between characters, never inside one. A continuation starts with a space."""
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_BYTES:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)


def format_icalendar(event: CalendarEvent, crew_name: str) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Conteo//Crew calendar//EN",
        "BEGIN:VEVENT",
        f"UID:{event.id}",
        f"DTSTAMP:{format_time(event.updated_at)}",
        f"DTSTART:{format_time(event.starts_at)}",
        # An event has no end time, and calendars draw one without a duration as a sliver.
        "DURATION:PT1H",
        f"SUMMARY:{escape_text(event.title)}",
        f"DESCRIPTION:{escape_text(crew_name)}",
        *([f"LOCATION:{escape_text(event.place)}"] if event.place else []),
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "".join(f"{fold_line(line)}\r\n" for line in lines)
