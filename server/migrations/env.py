"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute of Alembic's config."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import conteo.accounts.models
import conteo.auth.models
import conteo.auth.passkeys.models
import conteo.billing.models
import conteo.crews.models
import conteo.grids.models
import conteo.moderation.models
import conteo.rate_limit  # noqa: F401 - importing a module registers its tables
from conteo.config import DatabaseSettings
from conteo.database import get_engine_url

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)

with create_engine(get_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
