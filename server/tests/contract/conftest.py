from tests.support.store_fixtures import app_store, play, services

__all__ = ["app_store", "play", "services"]
