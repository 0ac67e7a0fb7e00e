def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}
