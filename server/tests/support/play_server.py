"""A loopback mock of the Play Developer API."""

import json
import re
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import unquote

import jwt

from conteo.clock import get_now

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.conteo.mobile/purchases"
GET_PATH = re.compile(rf"{PURCHASES_PATH}/subscriptionsv2/tokens/([^/?]+)")
ACKNOWLEDGE_PATH = re.compile(rf"{PURCHASES_PATH}/subscriptions/[\w.]+/tokens/([^/?]+):acknowledge")


class PlayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        match = GET_PATH.fullmatch(self.path)
        subscription = match and self.server.subscriptions.get(unquote(match[1]))
        self.send_api_response(200 if subscription else 400, subscription or {})

    def do_POST(self):
        self.server.acknowledged_tokens.append(unquote(ACKNOWLEDGE_PATH.fullmatch(self.path)[1]))
        self.send_api_response(200, {})

    def send_api_response(self, status, body):
        token = self.headers["Authorization"].removeprefix("Bearer ")
        has_scope = jwt.decode(token, options={"verify_signature": False})["scope"] == SCOPE
        self.send_response(self.server.failure_status or (status if has_scope else 403))
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class PlayServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PlayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.failure_status = None

    def set_subscription(
        self, token, state="ACTIVE", expiry_day=30, product_id="app.conteo.pro.monthly", **fields
    ):
        # Google's timestamps can have nanosecond precision.
        expiry_time = f"{get_now() + timedelta(days=expiry_day):%Y-%m-%dT%H:%M:%S}.123456789Z"
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
            **fields,
        }
