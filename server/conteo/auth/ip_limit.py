"""The per-IP rate limit on the public sign-in routes."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request

from conteo.dependencies import AppSettings
from conteo.rate_limit import AppRateLimiter, RateLimit

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_subscriber_address(host: str) -> str:
    """One IPv6 subscriber controls a whole /64, so that network counts as one address."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def limit_requests_per_ip(
    request: Request, settings: AppSettings, rate_limiter: AppRateLimiter
) -> None:
    """Each route has a count of its own."""
    limit = RateLimit(
        f"{request.scope['route'].name}_per_ip",
        settings.sign_in_requests_per_ip_per_hour,
        timedelta(hours=1),
    )
    host = request.client.host if request.client else ""
    await rate_limiter.consume(limit, get_subscriber_address(host))
