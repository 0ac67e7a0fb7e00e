"""Requests that arrange crews, posts, grids and reports through the API."""

from contextlib import contextmanager
from dataclasses import dataclass

from fastapi.testclient import TestClient

from dev.settings import ADMIN_TOKEN
from tests.support.notes import encode_note
from tests.support.users import SignedInUser, create_bearer_headers

ADMIN_HEADERS = create_bearer_headers(ADMIN_TOKEN)
MARKER_TITLE = "Socket marker"
VIDEO_ID = "k7Qe2mXb9Lw"
GRID = {"videoId": VIDEO_ID, "bpm": 126, "firstBeatMs": 400, "phraseStarts": [0, 32, 68]}
EVENT = {"title": "Showcase rehearsal", "startsAt": "2027-01-14T19:30:00Z", "place": "Studio Azul"}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error_code(response):
    return response.json()["errorCode"]


def send_join(client, user, invite_code):
    return client.post("/crews/join", json={"inviteCode": invite_code}, headers=user.headers)


@dataclass(frozen=True)
class CrewClient:
    client: TestClient
    id: str
    invite_code: str
    owner: SignedInUser

    def send(self, user, method, path="", **options):
        url = f"/crews/{self.id}{path}"
        return self.client.request(method, url, headers=user.headers, **options)

    def read(self, user, path="", **parameters):
        return read_json(self.send(user, "GET", path, params=parameters))

    def add_member(self, user):
        read_json(send_join(self.client, user, self.invite_code))
        return user

    def send_post(self, user, body="Hello", **fields):
        return self.send(user, "POST", "/posts", json={"body": body} | fields)

    def create_post(self, user, body="Hello", **fields):
        return read_json(self.send_post(user, body, **fields))

    def list_bodies(self, user, **parameters):
        return [post["body"] for post in self.read(user, "/posts", **parameters)["items"]]

    def send_upload(self, user, content):
        return self.send(user, "POST", "/attachments", files={"file": ("a.dancenote", content)})

    def upload_note(self, user):
        return read_json(self.send_upload(user, encode_note()))["id"]

    def create_note_post(self, user):
        return self.create_post(user, attachmentId=self.upload_note(user))

    def create_event(self, user, **fields):
        return read_json(self.send(user, "POST", "/events", json=EVENT | fields))

    @contextmanager
    def open_socket(self, user):
        with self.client.websocket_connect(
            f"/crews/{self.id}/socket", headers=user.headers
        ) as socket:
            # Notifications arrive in order, so those of the test's set-up precede this one.
            marker = self.create_event(user, title=MARKER_TITLE)
            while socket.receive_json().get("event") != marker:
                pass
            yield socket


def create_crew(client, owner, name="Sabor del Norte"):
    crew = read_json(client.post("/crews", json={"name": name}, headers=owner.headers))
    return CrewClient(client, crew["id"], crew["inviteCode"], owner)


def send_grid(client, user, **fields):
    return client.post("/grids", json=GRID | fields, headers=user.headers)


def share_grid(client, user, **fields):
    return read_json(send_grid(client, user, **fields))


def list_grids(client, user):
    return read_json(client.get("/grids", params={"videoId": VIDEO_ID}, headers=user.headers))


def send_report(client, user, target_type, target_id):
    report = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return client.post("/reports", json=report, headers=user.headers)


def create_reports(client, users, target_type, target_id):
    return [read_json(send_report(client, user, target_type, target_id)) for user in users]


def block_user(client, blocker, blocked):
    client.put(f"/blocks/{blocked.id}", headers=blocker.headers).raise_for_status()


def suspend_user(client, user):
    client.put(f"/admin/users/{user.id}/suspension", headers=ADMIN_HEADERS).raise_for_status()


def delete_account(client, user):
    client.delete("/account", headers=user.headers).raise_for_status()
