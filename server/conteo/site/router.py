"""Public pages, and the files that link the domain to the app."""

from fastapi import APIRouter

from conteo.site import associations, pages

router = APIRouter()
router.include_router(associations.router)
router.include_router(pages.router)
