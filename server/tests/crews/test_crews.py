import re

import pytest

from conteo.crews import membership
from conteo.crews.crew_routes import INVITE_GUESS_LIMIT
from conteo.crews.invite_codes import INVITE_CODE_ALPHABET
from tests.support.concurrency import run_concurrently
from tests.support.crews import create_crew, get_error_code, read_json, send_join, suspend_user


def test_creator_owns_new_crew(crew, owner, settings):
    assert crew.read(owner) == {
        "id": crew.id,
        "name": "Sabor del Norte",
        "inviteCode": crew.invite_code,
        "inviteUrl": f"{settings.public_url}/join/{crew.invite_code}",
        "ownerId": str(owner.id),
        "role": "owner",
        "memberCount": 1,
    }


def test_invite_code_has_eight_characters_of_the_alphabet(crew):
    assert re.fullmatch(f"[{INVITE_CODE_ALPHABET}]{{8}}", crew.invite_code)


def test_invite_code_alphabet_has_no_lookalike_characters():
    assert set(INVITE_CODE_ALPHABET).isdisjoint("0O1IL")


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [("  ", "invalid_request"), ("a" * 41, "invalid_request"), ("Los PUTA", "blocked_word")],
)
def test_create_and_rename_reject_bad_name(client, crew, owner, name, expected_code):
    created = client.post("/crews", json={"name": name}, headers=owner.headers)
    renamed = crew.send(owner, "PATCH", json={"name": name})
    assert get_error_code(created) == get_error_code(renamed) == expected_code


def test_create_and_join_require_handle(client, crew, create_user):
    user = create_user(handle=None)
    created = client.post("/crews", json={"name": "Solo"}, headers=user.headers)
    joined = send_join(client, user, crew.invite_code)
    assert get_error_code(created) == get_error_code(joined) == "handle_required"


@pytest.mark.parametrize("separator", ["", " ", "-", " – ", "\u00a0", "\u200b"])
def test_join_ignores_case_and_separators(client, crew, user, separator):
    typed_code = f" {crew.invite_code[:4].lower()}{separator}{crew.invite_code[4:]}\n"
    assert read_json(send_join(client, user, typed_code))["id"] == crew.id


def test_simultaneous_joins_of_one_user_add_one_member(client, crew, user):
    responses = run_concurrently(lambda _: send_join(client, user, crew.invite_code), range(5))
    assert [read_json(response)["memberCount"] for response in responses] == [2] * 5


def test_wrong_guesses_block_even_the_right_code(client, crew, user):
    for _ in range(INVITE_GUESS_LIMIT.max_count):
        assert get_error_code(send_join(client, user, "00000000")) == "invalid_invite_code"
    assert get_error_code(send_join(client, user, crew.invite_code)) == "rate_limited"


def test_right_code_does_not_count_as_guess(client, crew, user):
    for _ in range(INVITE_GUESS_LIMIT.max_count + 1):
        assert send_join(client, user, crew.invite_code).is_success


def test_simultaneous_joins_cannot_overfill_crew(client, crew, owner, create_user, monkeypatch):
    monkeypatch.setattr(membership, "MAX_MEMBER_COUNT", 3)
    users = [create_user() for _ in range(5)]
    run_concurrently(lambda user: send_join(client, user, crew.invite_code), users)
    assert crew.read(owner)["memberCount"] == 3


def test_crew_count_per_user_is_limited(client, crew, user, monkeypatch):
    monkeypatch.setattr(membership, "MAX_CREWS_PER_USER", 1)
    create_crew(client, user)
    assert get_error_code(send_join(client, user, crew.invite_code)) == "limit_reached"


def test_simultaneous_joins_cannot_exceed_crew_count(client, user, create_user, monkeypatch):
    monkeypatch.setattr(membership, "MAX_CREWS_PER_USER", 1)
    owners = [create_user() for _ in range(8)]
    crews = run_concurrently(lambda owner: create_crew(client, owner), owners)
    run_concurrently(lambda crew: send_join(client, user, crew.invite_code), crews)
    assert len(read_json(client.get("/crews", headers=user.headers))) == 1


def test_list_has_only_callers_crews(client, member, user):
    create_crew(client, member, "Ladies styling")
    create_crew(client, user, "Strangers")
    crews = read_json(client.get("/crews", headers=member.headers))
    assert [(crew["name"], crew["role"], crew["memberCount"]) for crew in crews] == [
        ("Sabor del Norte", "member", 2),
        ("Ladies styling", "owner", 1),
    ]


def test_owner_renames_crew(crew, owner, member):
    crew.send(owner, "PATCH", json={"name": " Sabor \n del Sur "})
    assert crew.read(member)["name"] == "Sabor del Sur"


def test_renewal_invalidates_old_code(client, crew, owner, user):
    crew.send(owner, "POST", "/invite-code")
    assert get_error_code(send_join(client, user, crew.invite_code)) == "invalid_invite_code"


def test_removed_member_cannot_rejoin_with_known_code(client, crew, owner, member):
    crew.send(owner, "DELETE", f"/members/{member.id}")
    assert get_error_code(send_join(client, member, crew.invite_code)) == "invalid_invite_code"


def test_removed_member_rejoins_with_renewed_code(client, crew, owner, member):
    crew.send(owner, "DELETE", f"/members/{member.id}")
    invite_code = read_json(crew.send(owner, "POST", "/invite-code"))["inviteCode"]
    assert send_join(client, member, invite_code).is_success


def test_owner_cannot_remove_themselves(crew, owner):
    assert crew.send(owner, "DELETE", f"/members/{owner.id}").status_code == 422


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/invite-code"),
        ("PUT", "/owner"),
        ("DELETE", "/members/{owner_id}"),
    ],
)
def test_member_cannot_manage_crew(crew, owner, member, method, path):
    body = {"name": "Mine", "userId": str(member.id)}
    response = crew.send(member, method, path.format(owner_id=owner.id), json=body)
    assert get_error_code(response) == "owner_required"


def test_handover_swaps_roles_and_lists_new_owner_first(crew, owner, member):
    crew.send(owner, "PUT", "/owner", json={"userId": str(member.id)})
    assert [(item["handle"], item["role"]) for item in crew.read(owner, "/members")] == [
        ("diego_on2", "owner"),
        ("marisol", "member"),
    ]


def test_handover_rejects_non_member(crew, owner, user):
    assert crew.send(owner, "PUT", "/owner", json={"userId": str(user.id)}).status_code == 404


def test_leaving_owner_hands_over_to_longest_standing_member(crew, owner, member, user):
    crew.add_member(user)
    crew.send(owner, "DELETE", "/membership")
    assert crew.read(user)["ownerId"] == str(member.id)


def test_succession_skips_suspended_member(client, crew, owner, member, user):
    crew.add_member(user)
    suspend_user(client, member)
    crew.send(owner, "DELETE", "/membership")
    assert crew.read(user)["role"] == "owner"


def test_remaining_member_owns_crew_after_simultaneous_departures(crew, owner, reporters, user):
    crew.add_member(user)
    run_concurrently(lambda leaver: crew.send(leaver, "DELETE", "/membership"), [owner, *reporters])
    assert crew.read(user)["role"] == "owner"


def test_last_member_leaving_deletes_crew(client, crew, owner, user):
    crew.send(owner, "DELETE", "/membership")
    assert get_error_code(send_join(client, user, crew.invite_code)) == "invalid_invite_code"


def test_owner_deletes_crew_with_content(client, crew, owner, member):
    crew.create_note_post(member)
    crew.create_event(member)
    crew.send(owner, "DELETE")
    assert read_json(client.get("/crews", headers=member.headers)) == []
