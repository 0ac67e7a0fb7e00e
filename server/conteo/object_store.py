"""Storage for attached note files."""

import asyncio
from collections.abc import Callable
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from conteo.config import S3Settings
from conteo.errors import ApiError, ErrorCode

Result = TypeVar("Result")

S3_CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=5,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible services reject the checksum headers that boto3 sends by default.
    request_checksum_calculation="when_required",
)


class ObjectStore(Protocol):
    """Every method raises `ApiError` when the store is unreachable."""

    async def put(self, key: str, content: bytes) -> None: ...

    async def get(self, key: str) -> bytes | None:
        """Returns None when `key` does not exist."""

    async def delete(self, key: str) -> None:
        """Succeeds when `key` does not exist."""


class S3ObjectStore:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=S3_CLIENT_CONFIG,
        )

    async def put(self, key: str, content: bytes) -> None:
        await run_request(
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=content)
        )

    async def get(self, key: str) -> bytes | None:
        return await run_request(lambda: self._read_object(key))

    async def delete(self, key: str) -> None:
        await run_request(lambda: self._client.delete_object(Bucket=self._bucket, Key=key))

    def _read_object(self, key: str) -> bytes | None:
        try:
            return bytes(self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read())
        except self._client.exceptions.NoSuchKey:
            return None


async def run_request(request: Callable[[], Result]) -> Result:
    try:
        return await asyncio.to_thread(request)
    except (BotoCoreError, ClientError) as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The S3 request failed.") from error
