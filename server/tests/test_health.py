import pytest
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.databases import connect_to_server

TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
    WHERE datname = %s AND application_name = 'health-test'
"""


@pytest.fixture
def settings(settings, database_url):
    url = make_url(database_url).update_query_dict({"application_name": "health-test"})
    settings.database_url = SecretStr(url.render_as_string(hide_password=False))
    return settings


def test_health_reports_a_database_outage_and_recovers(client, database_url):
    name = make_url(database_url).database
    statuses = [client.get("/health").status_code]
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(TERMINATE_CONNECTIONS, [name])
            statuses.append(client.get("/health").status_code)
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
    statuses.append(client.get("/health").status_code)
    assert statuses == [200, 503, 200]
