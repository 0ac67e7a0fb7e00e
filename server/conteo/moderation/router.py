from fastapi import APIRouter

from conteo.moderation import admin_routes, block_routes, report_routes

router = APIRouter(tags=["moderation"])
for routes in (report_routes, block_routes, admin_routes):
    router.include_router(routes.router)
