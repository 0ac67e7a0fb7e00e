"""Reads every operation from the committed OpenAPI file."""

import json
from dataclasses import dataclass

from tests.support.processes import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def security_scheme(self):
        return next((name for item in self.definition.get("security", []) for name in item), None)

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def get_parameter_schemas(self, location):
        parameters = self.definition.get("parameters", [])
        return {item["name"]: item["schema"] for item in parameters if item["in"] == location}

    def create_url(self, ids=None):
        """Fills each path parameter from `ids`, or with a UUID that matches no row."""
        unknown_ids = dict.fromkeys(self.get_parameter_schemas("path"), UNKNOWN_ID)
        return self.path.format_map(unknown_ids | (ids or {}))


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
