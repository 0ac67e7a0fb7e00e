from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel, create_engine

from conteo.clock import get_now
from conteo.database import get_engine_url
from conteo.main import create_app
from dev.app import create_dev_services
from dev.databases import create_throwaway_database
from dev.mail_outbox import MailOutbox
from dev.settings import create_settings
from tests.support.users import create_signed_in_user

pytest_plugins = ["tests.support.crew_fixtures"]


@pytest.fixture(scope="session")
def database_url():
    with create_throwaway_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(get_engine_url(database_url), isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A synchronous autocommit session on empty tables, to arrange and inspect rows."""
    with Session(engine, expire_on_commit=False) as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            session.exec(table.delete())
        yield session


@pytest.fixture
def settings(database_url):
    """Mutable: a test may assign a field before its first request."""
    return create_settings(database_url)


@pytest.fixture
def mail_outbox():
    return MailOutbox()


@pytest.fixture
def services(settings, mail_outbox, tmp_path):
    return create_dev_services(settings, mail_outbox, tmp_path / "objects")


@pytest.fixture(scope="session")
def app(database_url, tmp_path_factory):
    """Shared, because FastAPI takes longer to prepare an app's routes than most tests run."""
    directory = tmp_path_factory.mktemp("objects")
    return create_app(create_dev_services(create_settings(database_url), MailOutbox(), directory))


@pytest.fixture
def client(app, services, database):
    app.state.services = services
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(database, settings):
    """Returns a factory of signed-in users. Its keyword arguments override `User` columns."""
    return lambda **columns: create_signed_in_user(database, settings, **columns)


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def run_job(client, services):
    """Returns a function that runs one worker job in a transaction, and raises its errors."""

    async def run(job_function):
        async with client.app.state.database.begin() as session:
            await job_function(session, services)

    return lambda job_function: client.portal.call(run, job_function)


class Clock:
    def __init__(self, traveller):
        self._traveller = traveller

    def advance(self, **duration):
        self._traveller.shift(timedelta(**duration))


@pytest.fixture
def clock():
    """Shifts Python's clock, and not PostgreSQL's."""
    with time_machine.travel(get_now()) as traveller:
        yield Clock(traveller)
