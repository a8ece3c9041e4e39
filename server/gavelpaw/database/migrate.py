"""`gavelpaw-migrate`: `alembic upgrade head` for an installed wheel, which has no `alembic.ini`."""

from alembic import command
from alembic.config import Config

from gavelpaw.settings import DatabaseSettings


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "migrations:.")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def main() -> None:
    upgrade_database(DatabaseSettings().database_url)
