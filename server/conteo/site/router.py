"""Public pages, the operator's contact, and the files that link the domain to the app."""

from fastapi import APIRouter

from conteo.dependencies import AppSettings
from conteo.schemas import ApiModel

router = APIRouter(tags=["site"])


class Operator(ApiModel):
    name: str
    email: str


@router.get("/operator")
async def get_operator(settings: AppSettings) -> Operator:
    return Operator(name=settings.operator_name, email=settings.operator_email)
