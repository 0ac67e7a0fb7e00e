from uuid import uuid4

from tests.support.crews import block_user, read_json


def test_block_hides_posts_from_blocker_alone(client, crew, owner, member):
    crew.create_post(owner, "from owner")
    crew.create_post(member, "from member")
    block_user(client, owner, member)
    assert crew.list_bodies(owner) == ["from owner"]
    assert crew.list_bodies(member) == ["from member", "from owner"]


def test_unblock_restores_posts(client, crew, owner, member):
    crew.create_post(member, "from member")
    block_user(client, owner, member)
    client.delete(f"/blocks/{member.id}", headers=owner.headers)
    assert crew.list_bodies(owner) == ["from member"]


def test_list_has_each_blocked_user_once_with_handle(client, owner, member):
    block_user(client, owner, member)
    block_user(client, owner, member)
    block_user(client, member, owner)
    blocked_users = read_json(client.get("/blocks", headers=owner.headers))
    assert blocked_users == [{"id": str(member.id), "handle": "diego_on2"}]


def test_member_list_marks_block_for_blocker_alone(client, crew, owner, member):
    block_user(client, owner, member)
    assert [item["isBlocked"] for item in crew.read(owner, "/members")] == [False, True]
    assert [item["isBlocked"] for item in crew.read(member, "/members")] == [False, False]


def test_user_cannot_block_themselves(client, user):
    assert client.put(f"/blocks/{user.id}", headers=user.headers).status_code == 422


def test_block_rejects_unknown_user(client, user):
    assert client.put(f"/blocks/{uuid4()}", headers=user.headers).status_code == 404
