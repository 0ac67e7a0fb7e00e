"""HTML pages. They run no script and load nothing from another origin."""

from collections.abc import Awaitable, Callable
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from conteo.config import Settings
from conteo.crews.invite_codes import INVITE_CODE_LENGTH, normalize_invite_code
from conteo.dependencies import AppSettings

STATIC_DIRECTORY = Path(__file__).parent / "static"
TEMPLATES_BY_PATH = {
    "/": "home.html",
    "/guide": "guide.html",
    "/terms": "terms.html",
    "/privacy": "privacy.html",
    "/rules": "rules.html",
    "/contact": "contact.html",
    "/delete-account": "delete-account.html",
}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; frame-ancestors 'none'"
    ),
    # The invite page's URL holds the code, which must not reach the app stores.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
MAX_TYPED_CODE_LENGTH = 64

router = APIRouter(include_in_schema=False)
templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_name: str, settings: Settings, status: HTTPStatus = HTTPStatus.OK, **values: str
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        app_id=settings.app_id,
        app_store_url=settings.app_store_url,
        **values,
    )
    return HTMLResponse(html, status, PAGE_HEADERS)


def create_page_endpoint(template_name: str) -> Callable[[Settings], Awaitable[HTMLResponse]]:
    async def get_page(settings: AppSettings) -> HTMLResponse:
        return render_page(template_name, settings)

    return get_page


for path, name in TEMPLATES_BY_PATH.items():
    router.add_api_route(path, create_page_endpoint(name), methods=["GET", "HEAD"])


@router.get("/join/{code}")
async def get_invite_page(code: str, settings: AppSettings) -> HTMLResponse:
    """Looks nothing up, so that the page cannot be used to guess codes."""
    invite_code = normalize_invite_code(code[:MAX_TYPED_CODE_LENGTH])
    if len(invite_code) != INVITE_CODE_LENGTH or not invite_code.isascii():
        return render_page("invalid-invite.html", settings, HTTPStatus.NOT_FOUND)
    return render_page("invite.html", settings, invite_code=invite_code)
