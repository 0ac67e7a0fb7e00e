def test_apple_file_covers_passkeys_and_invite_links(client):
    response = client.get("/.well-known/apple-app-site-association")
    app_ids = ["TEAMID0000.app.conteo.mobile", "TEAMID0000.app.conteo.mobile.dev"]
    assert response.headers["Content-Type"] == "application/json"
    assert response.json() == {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/join/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


def test_android_file_covers_passkeys_and_invite_links(client, settings):
    settings.extra_app_ids = []
    settings.android_certificate_fingerprints = ["ab:cd"]
    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": "app.conteo.mobile",
                "sha256_cert_fingerprints": ["AB:CD"],
            },
        }
    ]
