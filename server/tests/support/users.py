import itertools
from dataclasses import dataclass
from uuid import UUID

from conteo.accounts.models import User
from conteo.auth.tokens import create_auth_session, encode_token
from conteo.clock import get_now

user_numbers = itertools.count(1)


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    handle: str | None
    token: str

    @property
    def headers(self):
        return create_bearer_headers(self.token)


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_signed_in_user(database, settings, **columns):
    """By default the user has a handle and has accepted the community rules."""
    name = f"dancer{next(user_numbers)}"
    defaults = {"email": f"{name}@example.com", "handle": name, "rules_accepted_at": get_now()}
    user = User(**defaults | columns)
    database.add(user)
    database.commit()
    auth_session = create_auth_session(user)
    database.add(auth_session)
    database.commit()
    database.expunge_all()
    return SignedInUser(
        user.id, user.email, user.handle, encode_token(settings, user, auth_session)
    )
