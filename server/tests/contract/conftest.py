from tests.support.crew_fixtures import crew, owner
from tests.support.store_fixtures import app_store, play, services

__all__ = ["app_store", "crew", "owner", "play", "services"]
