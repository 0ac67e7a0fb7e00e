"""Sign-in with an e-mail code, and sign-out."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Depends
from sqlmodel import col

from conteo.accounts.queries import get_or_create_user
from conteo.auth.code_mail import create_code_mail
from conteo.auth.codes import CODE_LIFETIME_MINUTES, issue_code, redeem_code
from conteo.auth.dependencies import CurrentCaller
from conteo.auth.ip_limit import limit_requests_per_ip
from conteo.auth.models import AuthSession
from conteo.auth.schemas import CodeRequest, CodeVerification, SignInResult
from conteo.auth.sessions import revoke_auth_sessions, start_auth_session
from conteo.dependencies import AppServices, AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.locales import resolve_locale
from conteo.rate_limit import AppRateLimiter, RateLimit

CODES_PER_ADDRESS = RateLimit("codes_per_address", 5, timedelta(minutes=15))
FAILURE_LIMITS_PER_ADDRESS = (
    RateLimit("hourly_failures_per_address", 10, timedelta(hours=1)),
    RateLimit("daily_failures_per_address", 30, timedelta(days=1)),
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(limit_requests_per_ip)]
)
async def request_code(
    body: CodeRequest, session: DatabaseSession, services: AppServices, rate_limiter: AppRateLimiter
) -> None:
    """Mails a code. The answer is the same whether or not the address has an account."""
    await rate_limiter.consume(CODES_PER_ADDRESS, body.email)
    code = await issue_code(session, services.settings, body.email)
    # Returns the connection to the pool, so that a slow SMTP server cannot exhaust it.
    await session.commit()
    locale = resolve_locale(body.locale)
    await services.mailer.send(create_code_mail(body.email, code, locale, CODE_LIFETIME_MINUTES))


@router.post("/verify", dependencies=[Depends(limit_requests_per_ip)])
async def verify_code(
    body: CodeVerification,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> SignInResult:
    """Exchanges a code for a session token, and creates the account on its first sign-in."""
    for limit in FAILURE_LIMITS_PER_ADDRESS:
        await rate_limiter.consume(limit, body.email)
    if not await redeem_code(session, settings, body.email, body.code):
        # The error would otherwise roll back the code's failure count.
        await session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used.")
    for limit in FAILURE_LIMITS_PER_ADDRESS:
        await rate_limiter.refund(limit, body.email)
    user = await get_or_create_user(session, body.email, resolve_locale(body.locale))
    return await start_auth_session(session, settings, user)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: CurrentCaller, session: DatabaseSession) -> None:
    """Revokes the caller's token. Other devices stay signed in."""
    await revoke_auth_sessions(session, col(AuthSession.id) == caller.auth_session_id)
