from fastapi import APIRouter

from conteo.crews import attachment_routes, crew_routes, event_routes, member_routes, post_routes

router = APIRouter(tags=["crews"])
for routes in (post_routes, crew_routes, member_routes, attachment_routes, event_routes):
    router.include_router(routes.router)
