import socket
import sys

import httpx2

from dev.databases import connect_to_server
from tests.support.processes import TIMEOUT_SECONDS, find_free_port, run_process

COMMAND = [sys.executable, "-m", "dev", "--throwaway-database"]


def test_dev_server_signs_in_and_drops_its_throwaway_database(database_url, tmp_path):
    port, email = find_free_port(), "dancer@example.test"
    environment = {
        "DATABASE_URL": database_url,
        "HOST": "127.0.0.1",
        "PORT": port,
        "PGAPPNAME": f"dev-entry-{port}",
    }
    with (
        connect_to_server(database_url) as connection,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        with run_process(COMMAND, tmp_path / "log", environment, port):
            client.post("/auth/code", json={"email": email})
            code = client.get("/dev/mail", params={"email": email}).json()["code"]
            assert (
                "token" in client.post("/auth/verify", json={"email": email, "code": code}).json()
            )
            database_name = connection.execute(
                "SELECT datname FROM pg_stat_activity WHERE application_name = %s",
                [environment["PGAPPNAME"]],
            ).fetchone()
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        assert connection.execute(query, database_name).fetchone() is None


def test_dev_server_explains_an_unreachable_database_without_its_password(tmp_path):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://user:hunter2@127.0.0.1:{reserved_socket.getsockname()[1]}/conteo"
        with run_process(COMMAND, tmp_path / "log", {"DATABASE_URL": url}) as process:
            assert process.wait(TIMEOUT_SECONDS) == 1
    output = (tmp_path / "log").read_text()
    assert output.startswith("Cannot connect to PostgreSQL")
    assert "hunter2" not in output
