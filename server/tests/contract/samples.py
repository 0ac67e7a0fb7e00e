"""Builds a valid value for a JSON schema, and copies of it with one node replaced."""

from base64 import b64encode

from tests.contract.operations import DOCUMENT, UNKNOWN_ID

# For the properties whose rules a schema cannot express.
SAMPLES_BY_NAME = {
    "beatCount": 64,
    "beatTimesMs": list(range(0, 32_000, 500)),
    "bpm": 120,
    "cursor": "5",
    "data": b64encode(b'{"packageName": "app.conteo.mobile"}').decode(),
    "email": "dancer@example.com",
    "videoId": "k7Qe2mXb9Lw",
}
SAMPLES_BY_FORMAT = {"date-time": "2027-01-14T19:30:00Z", "uuid": UNKNOWN_ID}


def create_samples(schema, name=None):
    """Returns one valid value for each alternative of a union, with every property present."""
    if name in SAMPLES_BY_NAME:
        return [SAMPLES_BY_NAME[name]]
    if "$ref" in schema:
        return create_samples(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if alternatives := schema.get("anyOf") or schema.get("oneOf"):
        non_null = [item for item in alternatives if item.get("type") != "null"]
        return [sample for item in non_null for sample in create_samples(item)]
    if schema["type"] == "object":
        samples = [{}]
        for key, item in schema["properties"].items():
            values = create_samples(item, key)
            samples = [sample | {key: value} for sample in samples for value in values]
        return samples
    if schema["type"] == "array":
        return [[sample] for sample in create_samples(schema["items"])]
    return [create_scalar(schema)]


def create_scalar(schema):
    if "const" in schema or "enum" in schema:
        return schema.get("const") or schema["enum"][0]
    if schema["type"] == "string":
        return SAMPLES_BY_FORMAT.get(schema.get("format"), "text")
    return False if schema["type"] == "boolean" else int(schema.get("minimum", 0))


def list_node_paths(value):
    """Yields the key path of every node below `value`. An array's last item stands for all."""
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else [len(value) - 1]:
            yield (key,)
            yield from ((key, *path) for path in list_node_paths(value[key]))


def replace_node(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_node(value[path[0]], path[1:], replacement)
    return copy
