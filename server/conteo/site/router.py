"""Public pages, the operator's contact, and the files that link the domain to the app."""

from fastapi import APIRouter

from conteo.dependencies import AppSettings
from conteo.schemas import ApiModel
from conteo.site import associations, pages

router = APIRouter(tags=["site"])
router.include_router(associations.router)
router.include_router(pages.router)


class Operator(ApiModel):
    name: str
    email: str


@router.get("/operator")
async def get_operator(settings: AppSettings) -> Operator:
    return Operator(name=settings.operator_name, email=settings.operator_email)
