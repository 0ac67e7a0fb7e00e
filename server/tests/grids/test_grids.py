import pytest

from conteo.grids import router
from tests.support.concurrency import run_concurrently
from tests.support.crews import (
    block_user,
    create_reports,
    get_error_code,
    list_grids,
    read_json,
    send_grid,
    share_grid,
)

BEAT_TIMES_MS = [400 + 480 * index + index % 3 for index in range(80)]


@pytest.fixture
def author(create_user):
    return create_user(handle="marisol")


@pytest.fixture
def grid(client, author):
    return share_grid(client, author)


@pytest.fixture
def hidden_grid(client, grid, create_user):
    create_reports(client, [create_user() for _ in range(3)], "grid", grid["id"])
    return grid


def send_use(client, user, grid):
    return client.post(f"/grids/{grid['id']}/use", headers=user.headers)


def send_withdrawal(client, user, grid):
    return client.delete(f"/grids/{grid['id']}", headers=user.headers)


def test_another_user_sees_shared_grid(client, grid, user):
    assert list_grids(client, user) == [grid | {"isOwn": False}]
    assert (grid["authorHandle"], grid["bpm"], grid["isOwn"]) == ("marisol", 126, True)


def test_list_is_per_video(client, author, user):
    share_grid(client, author, videoId="AAAAAAAAAAA")
    assert list_grids(client, user) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, 32), ({"beatCount": 108}, 40), ({"beatTimesMs": BEAT_TIMES_MS}, 12)],
)
def test_last_phrase_runs_to_beat_count(client, author, fields, expected):
    assert share_grid(client, author, **fields)["phraseBeatCounts"] == [32, 36, expected]


def test_use_returns_uneven_beats(client, author, user):
    grid = share_grid(client, author, beatTimesMs=BEAT_TIMES_MS)
    assert read_json(send_use(client, user, grid))["beatTimesMs"] == BEAT_TIMES_MS


def test_simultaneous_uses_count_each_user_once(client, grid, author, create_user):
    users = [create_user() for _ in range(4)]
    run_concurrently(lambda user: read_json(send_use(client, user, grid)), users * 3)
    assert list_grids(client, author)[0]["useCount"] == 4


def test_authors_use_does_not_count(client, grid, author):
    assert read_json(send_use(client, author, grid))["useCount"] == 0


def test_most_used_is_first(client, grid, author, user):
    newer_grid = share_grid(client, user)
    send_use(client, author, newer_grid)
    assert [item["id"] for item in list_grids(client, author)] == [newer_grid["id"], grid["id"]]


def test_full_list_includes_own_grid(client, grid, user, monkeypatch):
    monkeypatch.setattr(router, "MAX_LISTED_GRID_COUNT", 1)
    send_use(client, user, grid)
    assert [share_grid(client, user)] == list_grids(client, user)


def test_sharing_again_updates_grid_and_keeps_uses(client, grid, author, user):
    send_use(client, user, grid)
    share_grid(client, author, bpm=128.5)
    assert list_grids(client, author) == [grid | {"bpm": 128.5, "useCount": 1}]


def test_simultaneous_shares_make_one_grid(client, author):
    grids = run_concurrently(lambda _: share_grid(client, author), range(5))
    assert list_grids(client, author) * 5 == grids


@pytest.mark.parametrize(
    "fields",
    [
        {"videoId": "too-short"},
        {"videoId": "k7Qe2mXb9Lw\n"},
        {"videoId": "ab" * 32},
        {"bpm": 39.9},
        {"bpm": 240.1},
        {"firstBeatMs": -1},
        {"firstBeatMs": 10**12},
        {"phraseStarts": []},
        {"phraseStarts": [32, 32]},
        {"phraseStarts": [-8, 0]},
        {"phraseStarts": [0, 10**6]},
        {"phraseStarts": list(range(2001))},
        {"beatCount": 68},
        {"beatCount": 40_000},
        {"beatCount": 100, "firstBeatMs": 60_000},
        {"beatTimesMs": []},
        {"beatTimesMs": BEAT_TIMES_MS[::-1]},
        {"beatTimesMs": BEAT_TIMES_MS[:68]},
        {"beatTimesMs": BEAT_TIMES_MS, "beatCount": 81},
        {"beatTimesMs": [*BEAT_TIMES_MS, 10**9]},
        {"beatTimesMs": list(range(0, 50_000 * 200, 200))},
    ],
)
def test_share_rejects_invalid_grid(client, author, fields):
    assert get_error_code(send_grid(client, author, **fields)) == "invalid_request"


def test_share_requires_handle(client, create_user):
    assert get_error_code(send_grid(client, create_user(handle=None))) == "handle_required"


def test_share_is_rate_limited(client, author):
    for _ in range(router.SHARE_LIMIT.max_count):
        share_grid(client, author)
    assert get_error_code(send_grid(client, author)) == "rate_limited"


def test_author_withdraws_used_grid(client, grid, author, user):
    send_use(client, user, grid)
    send_withdrawal(client, author, grid)
    assert list_grids(client, user) == []


def test_another_user_cannot_withdraw_grid(client, grid, user):
    assert send_withdrawal(client, user, grid).status_code == 404


def test_blocker_can_neither_list_nor_use_grid(client, grid, author, user):
    block_user(client, user, author)
    assert (list_grids(client, user), send_use(client, user, grid).status_code) == ([], 404)


def test_three_reports_hide_grid(client, hidden_grid, user):
    assert (list_grids(client, user), send_use(client, user, hidden_grid).status_code) == ([], 404)


def test_author_cannot_replace_hidden_grid(client, hidden_grid, author):
    send_withdrawal(client, author, hidden_grid)
    assert get_error_code(send_grid(client, author)) == "forbidden"
