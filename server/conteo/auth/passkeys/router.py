"""Registering, listing and removing passkeys, and signing in with one."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.dependencies import CurrentUser
from conteo.auth.ip_limit import limit_requests_per_ip
from conteo.auth.passkeys import schemas, webauthn
from conteo.auth.passkeys.challenges import CHALLENGE_LIFETIME_MS, issue_challenge, redeem_challenge
from conteo.auth.passkeys.models import Passkey
from conteo.auth.passkeys.public_keys import SUPPORTED_ALGORITHMS
from conteo.auth.schemas import SignInResult
from conteo.auth.sessions import start_auth_session
from conteo.clock import get_now
from conteo.dependencies import AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.rate_limit import AppRateLimiter, RateLimit

MAX_PASSKEYS_PER_USER = 20
REGISTRATIONS_PER_USER = RateLimit("passkey_registrations_per_user", 30, timedelta(hours=1))

router = APIRouter(tags=["passkeys"])


async def read_passkeys(session: AsyncSession, user: User) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user.id).order_by(col(Passkey.created_at))
    return (await session.exec(statement)).all()


@router.get("/passkeys")
async def list_passkeys(
    user: CurrentUser, session: DatabaseSession
) -> list[schemas.PasskeySummary]:
    passkeys = await read_passkeys(session, user)
    return [schemas.PasskeySummary.model_validate(passkey) for passkey in passkeys]


@router.post("/passkeys/options")
async def create_passkey_creation_options(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, rate_limiter: AppRateLimiter
) -> schemas.PasskeyCreationOptions:
    await rate_limiter.consume(REGISTRATIONS_PER_USER, user.id)
    passkeys = await read_passkeys(session, user)
    # Refused here, before the device has created a key that the server would not store.
    if len(passkeys) >= MAX_PASSKEYS_PER_USER:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"The limit is {MAX_PASSKEYS_PER_USER} passkeys.")
    return schemas.PasskeyCreationOptions(
        challenge=issue_challenge(session, user.id),
        rp=schemas.RelyingParty(id=webauthn.get_relying_party_id(settings), name="Conteo"),
        user=schemas.PasskeyUser(
            id=user.id.bytes, name=user.email, display_name=user.handle or user.email
        ),
        pub_key_cred_params=[schemas.CredentialParameters(alg=alg) for alg in SUPPORTED_ALGORITHMS],
        exclude_credentials=[
            schemas.CredentialDescriptor(id=key.credential_id) for key in passkeys
        ],
        authenticator_selection=schemas.AuthenticatorSelection(),
        timeout=CHALLENGE_LIFETIME_MS,
    )


@router.post("/passkeys", status_code=HTTPStatus.CREATED)
async def register_passkey(
    body: schemas.PasskeyRegistration,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.PasskeySummary:
    challenge = webauthn.verify_client_data(settings, body.credential.response, "webauthn.create")
    await redeem_challenge(session, challenge, user.id)
    key = webauthn.verify_attestation(settings, body.credential)
    passkey = Passkey(
        user_id=user.id,
        credential_id=body.credential.id,
        public_key=key.public_key,
        sign_count=key.sign_count,
        name=body.name or None,
    )
    session.add(passkey)
    try:
        await session.flush()
    except IntegrityError as error:
        raise webauthn.create_passkey_error("id is already registered") from error
    return schemas.PasskeySummary.model_validate(passkey)


@router.delete("/passkeys/{passkeyId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_passkey(
    passkey_id: Annotated[UUID, Path(alias="passkeyId")],
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    result = await session.exec(
        delete(Passkey).where(col(Passkey.id) == passkey_id, col(Passkey.user_id) == user.id)
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND, "The user has no passkey with this passkeyId.")


@router.post("/auth/passkey/options", dependencies=[Depends(limit_requests_per_ip)])
async def create_passkey_request_options(
    session: DatabaseSession, settings: AppSettings
) -> schemas.PasskeyRequestOptions:
    """Takes no address: the device offers the passkeys that it holds, so no account is revealed."""
    return schemas.PasskeyRequestOptions(
        challenge=issue_challenge(session, None),
        rp_id=webauthn.get_relying_party_id(settings),
        timeout=CHALLENGE_LIFETIME_MS,
    )


@router.post("/auth/passkey/verify", dependencies=[Depends(limit_requests_per_ip)])
async def verify_passkey(
    body: schemas.PasskeyVerification, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    credential = body.credential
    challenge = webauthn.verify_client_data(settings, credential.response, "webauthn.get")
    await redeem_challenge(session, challenge, None)
    result = await session.exec(
        select(Passkey).where(Passkey.credential_id == credential.id).with_for_update()
    )
    passkey = result.first()
    if passkey is None:
        raise webauthn.create_passkey_error("id is not registered")
    passkey.sign_count = webauthn.verify_assertion(settings, credential.response, passkey)
    passkey.last_used_at = get_now()
    return await start_auth_session(session, settings, await session.get_one(User, passkey.user_id))
