"""Prints the OpenAPI file from which the app's types are generated."""

import json

from conteo.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
