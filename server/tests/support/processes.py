import os
import socket
import subprocess
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition still false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(command, log_path, environment=None, port=None, working_directory=SERVER_DIRECTORY):
    """Yields the process, once it listens on `port`. It inherits only PATH."""
    variables = {name: str(value) for name, value in (environment or {}).items()}
    with log_path.open("w") as log:
        process = subprocess.Popen(
            command,
            cwd=working_directory,
            env={"PATH": os.environ["PATH"], **variables},
            stdout=log,
            stderr=log,
        )
    try:
        if port is not None:
            wait_until(lambda: is_listening(port) or process.poll() is not None)
            assert process.poll() is None, log_path.read_text()
        yield process
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
