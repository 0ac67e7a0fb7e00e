"""What a user needs before they take part in the community."""

from typing import Annotated

from fastapi import Depends

from conteo.accounts.models import User
from conteo.auth.dependencies import CurrentCaller
from conteo.errors import ApiError, ErrorCode


def reject_suspended_user(user: User) -> None:
    if user.suspended_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended.")


def require_handle(user: User) -> None:
    if user.handle is None:
        raise ApiError(ErrorCode.HANDLE_REQUIRED, "The account has no handle.")


def require_accepted_rules(user: User) -> None:
    if user.rules_accepted_at is None:
        raise ApiError(ErrorCode.RULES_NOT_ACCEPTED, "The community rules are not accepted.")


async def get_active_user(caller: CurrentCaller) -> User:
    reject_suspended_user(caller.user)
    return caller.user


ActiveUser = Annotated[User, Depends(get_active_user)]
"""A signed-in user who is not suspended."""
