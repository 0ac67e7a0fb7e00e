import json

FORMATION = {
    "dancers": [
        {"id": "lead", "label": "L", "color": "#2457B2"},
        {"id": "follow", "label": "F", "color": "#D62B52"},
    ],
    "keyframes": [
        {
            "beatIndex": 8,
            "positions": [
                {"dancerId": "lead", "x": 0.25, "y": 0.5},
                {"dancerId": "follow", "x": 0.75, "y": 0.5},
            ],
        }
    ],
}
NOTE_GRID = {
    "bpm": 120,
    "firstBeatMs": 0,
    "beatTimesMs": list(range(0, 50_000, 500)),
    "phraseStarts": [0, 32, 68],
    "phraseNames": [None, "Mambo", None],
    "source": "manual",
    "communityGridId": None,
}
NOTE = {
    "format": "dancenote",
    "version": 1,
    "fingerprint": "ab" * 32,
    "title": "Dímelo Bajito",
    "slotName": "Footwork drill",
    "style": "bachata",
    "durationMs": 50_000,
    "grid": NOTE_GRID,
    "memos": [{"beatIndex": 16, "text": "Cha-cha step, stay low"}],
    "formation": FORMATION,
}


def encode_note(**fields):
    return json.dumps(NOTE | fields).encode()
