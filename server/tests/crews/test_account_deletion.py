from sqlmodel import select

from conteo.crews.models import Crew
from tests.support.concurrency import run_concurrently
from tests.support.crews import create_reports, delete_account, list_grids, share_grid


def test_longest_standing_member_takes_over(client, crew, owner, member, user):
    crew.add_member(user)
    delete_account(client, owner)
    assert crew.read(user)["ownerId"] == str(member.id)


def test_crew_without_other_members_is_deleted(client, crew, owner, database):
    crew.create_note_post(owner)
    delete_account(client, owner)
    assert database.exec(select(Crew)).all() == []


def test_simultaneous_deletions_leave_an_owner(client, crew, owner, reporters, user):
    crew.add_member(user)
    run_concurrently(lambda deleter: delete_account(client, deleter), [owner, *reporters])
    assert crew.read(user)["role"] == "owner"


def test_posts_and_grids_are_deleted(client, crew, owner, member):
    create_reports(client, [owner], "post", crew.create_post(member)["id"])
    share_grid(client, member)
    delete_account(client, member)
    assert (crew.list_bodies(owner), list_grids(client, owner)) == ([], [])


def test_events_stay_in_calendar(client, crew, owner, member):
    event = crew.create_event(member)
    delete_account(client, member)
    assert crew.read(owner, "/events") == [event | {"creatorId": None}]
