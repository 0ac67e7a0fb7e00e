from dataclasses import replace
from threading import Thread

import pytest

from conteo.billing.store_verifier import StorePurchaseVerifier
from conteo.config import StoreSettings
from tests.support.app_store import AppStore
from tests.support.play_server import PlayServer
from tests.support.store_files import write_store_files


@pytest.fixture
def app_store():
    return AppStore()


@pytest.fixture
def play():
    with PlayServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def services(services, app_store, play, tmp_path):
    """Replaces the fake verifier with the production one."""
    store_settings = StoreSettings(**write_store_files(tmp_path, app_store.root, play.url))
    verifier = StorePurchaseVerifier(store_settings, services.settings.app_id)
    return replace(services, purchase_verifier=verifier)
