from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from conteo.database import get_engine_url
from dev.databases import create_alembic_config, create_throwaway_database


def test_downgrade_removes_every_table():
    with create_throwaway_database() as url:
        command.downgrade(create_alembic_config(url), "base")
        engine = create_engine(get_engine_url(url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
