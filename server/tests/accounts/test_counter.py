import pytest

from tests.support.concurrency import run_concurrently


def put_counter(client, user, count):
    return client.put("/counter", json={"analysesUsed": count}, headers=user.headers)


@pytest.mark.parametrize(("sent_count", "expected_count"), [(2, 4), (7, 7), (500, 10)])
def test_counter_merges_by_maximum_up_to_ten(client, create_user, sent_count, expected_count):
    user = create_user(analyses_used=4)
    assert put_counter(client, user, sent_count).json() == {"analysesUsed": expected_count}


def test_concurrent_merges_keep_the_maximum(client, user):
    run_concurrently(lambda count: put_counter(client, user, count), range(9, 0, -1))
    assert client.get("/counter", headers=user.headers).json() == {"analysesUsed": 9}


def test_counter_belongs_to_one_user(client, user, create_user):
    put_counter(client, create_user(), 5)
    assert client.get("/counter", headers=user.headers).json() == {"analysesUsed": 0}


@pytest.mark.parametrize("count", [-1, 1.5, "3", True, None, 2**31])
def test_invalid_count_is_refused(client, user, count):
    assert put_counter(client, user, count).json()["errorCode"] == "invalid_request"
