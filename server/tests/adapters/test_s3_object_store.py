import asyncio

import boto3
import httpx2
import pytest

from conteo.config import S3Settings
from conteo.errors import ApiError
from conteo.object_store import S3ObjectStore
from tests.support.processes import find_free_port, run_process, wait_until

pytestmark = pytest.mark.adapters

ACCESS_KEY_ID = "conteo"
SECRET_ACCESS_KEY = "test-secret-key"
BUCKET = "notes"


@pytest.fixture(scope="module")
def endpoint_url(tmp_path_factory):
    directory, port = tmp_path_factory.mktemp("minio"), find_free_port()
    command = ["minio", "server", directory / "data", "--address", f"127.0.0.1:{port}"]
    environment = {
        "HOME": directory,
        "MINIO_ROOT_USER": ACCESS_KEY_ID,
        "MINIO_ROOT_PASSWORD": SECRET_ACCESS_KEY,
        "MINIO_BROWSER": "off",
        "MINIO_UPDATE": "off",
    }
    url = f"http://127.0.0.1:{port}"
    with run_process(command, directory / "minio.log", environment, port):
        wait_until(lambda: httpx2.get(f"{url}/minio/health/cluster", timeout=None).is_success)
        boto3.client(
            "s3",
            endpoint_url=url,
            region_name="us-east-1",
            aws_access_key_id=ACCESS_KEY_ID,
            aws_secret_access_key=SECRET_ACCESS_KEY,
        ).create_bucket(Bucket=BUCKET)
        yield url


def create_store(endpoint_url, secret_access_key=SECRET_ACCESS_KEY):
    return S3ObjectStore(
        S3Settings(
            s3_endpoint_url=endpoint_url,
            s3_bucket=BUCKET,
            s3_access_key_id=ACCESS_KEY_ID,
            s3_secret_access_key=secret_access_key,
        )
    )


def test_object_is_read_back_unchanged(endpoint_url):
    store, content = create_store(endpoint_url), bytes(range(256)) * 8192
    asyncio.run(store.put("crew/note", content))
    assert asyncio.run(store.get("crew/note")) == content


def test_deletion_removes_the_object_and_can_be_repeated(endpoint_url):
    store = create_store(endpoint_url)
    asyncio.run(store.put("deleted", b"{}"))
    for _ in range(2):
        asyncio.run(store.delete("deleted"))
    assert asyncio.run(store.get("deleted")) is None


def test_wrong_credentials_are_not_mistaken_for_a_missing_object(endpoint_url):
    with pytest.raises(ApiError, match="S3 request failed"):
        asyncio.run(create_store(endpoint_url, "wrong-secret").get("crew/note"))
