"""Dev entry: `python -m dev` prepares a database and serves the API with stand-ins."""

import argparse
import asyncio
import logging
import sys

import uvicorn
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.database import create_database_if_missing, drop_database
from dev.seed import SEED_EMAILS, SEED_PASSWORD, seed_database
from dev.settings import DevSettings
from gavelpaw.api import middleware
from gavelpaw.database.engine import DatabaseUnavailableError
from gavelpaw.database.migrate import upgrade_database
from gavelpaw.operations.logs import configure_logging


def prepare_database(settings: DevSettings, *, should_reset: bool) -> None:
    try:
        if should_reset:
            asyncio.run(drop_database(settings.database_url))
        asyncio.run(create_database_if_missing(settings.database_url))
    except (DatabaseUnavailableError, DBAPIError) as error:
        cause = str(error.__cause__).partition("\n")[0]
        sys.exit(f"Cannot use the PostgreSQL server in DATABASE_URL: {cause}")
    upgrade_database(settings.database_url)
    asyncio.run(seed_database(settings))


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop and recreate the database")
    arguments = parser.parse_args()

    settings = DevSettings()
    prepare_database(settings, should_reset=arguments.reset)
    configure_logging()
    # A line per request would bury the fakes' mail and Expo's output in the shared terminal.
    logging.getLogger(middleware.__name__).setLevel(logging.WARNING)
    print(f"API: http://localhost:{settings.port} (from a phone: {settings.base_url})")
    print(f"Test logins: {' and '.join(SEED_EMAILS)}, password {SEED_PASSWORD}", flush=True)
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port, log_config=None)


main()
