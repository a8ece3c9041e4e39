"""Dev entry: `python -m dev` prepares a database and serves the API with stand-ins."""

import argparse
import asyncio
import logging
import sys
from collections.abc import Coroutine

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


def run_database_command(command: Coroutine[None, None, None]) -> None:
    try:
        asyncio.run(command)
    except (DatabaseUnavailableError, DBAPIError) as error:
        cause = str(error.__cause__).partition("\n")[0]
        sys.exit(f"Cannot use the PostgreSQL server in DATABASE_URL: {cause}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop and recreate the database")
    parser.add_argument("--drop", action="store_true", help="drop the database and exit")
    arguments = parser.parse_args()

    settings = DevSettings()
    if arguments.reset or arguments.drop:
        run_database_command(drop_database(settings.database_url))
    if arguments.drop:
        return
    run_database_command(create_database_if_missing(settings.database_url))
    upgrade_database(settings.database_url)
    run_database_command(seed_database(settings))

    configure_logging()
    # A line per request would bury the fakes' mail and Expo's output in the shared terminal.
    logging.getLogger(middleware.__name__).setLevel(logging.WARNING)
    print(f"API: http://localhost:{settings.port} (from a phone: {settings.base_url})")
    print(f"Test logins: {' and '.join(SEED_EMAILS)}, password {SEED_PASSWORD}", flush=True)
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port, log_config=None)


main()
