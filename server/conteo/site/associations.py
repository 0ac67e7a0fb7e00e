"""The files that tie this domain to the app, for passkeys and invite links."""

from fastapi import APIRouter

from conteo.config import Settings
from conteo.dependencies import AppSettings

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


def get_associated_app_ids(settings: Settings) -> list[str]:
    return [settings.app_id, *settings.extra_app_ids]


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, object]:
    app_ids = [f"{settings.apple_team_id}.{app_id}" for app_id in get_associated_app_ids(settings)]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/join/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, object]]:
    fingerprints = [value.upper() for value in settings.android_certificate_fingerprints]
    return [
        {
            "relation": ANDROID_RELATIONS,
            "target": {
                "namespace": "android_app",
                "package_name": app_id,
                "sha256_cert_fingerprints": fingerprints,
            },
        }
        for app_id in get_associated_app_ids(settings)
    ]
