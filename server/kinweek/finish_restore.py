"""Prepare a database that was restored from a backup. Run it before the server starts."""

import argparse
import asyncio
import logging
from collections.abc import Iterable
from pathlib import Path

from kinweek.config import DatabaseSettings, load_settings
from kinweek.database import open_database
from kinweek.logs import configure_logging
from kinweek.services import backups
from kinweek.services.backups import LoggedRemoval
from kinweek.services.members import REMOVAL_LOG_EVENT


def parse_removals(log_lines: Iterable[str]) -> list[LoggedRemoval]:
    """Text before an entry, such as a supervisor's timestamp, is ignored."""
    return [
        LoggedRemoval.model_validate_json(line[line.index("{") :])
        for line in log_lines
        if REMOVAL_LOG_EVENT in line
    ]


async def prepare_database(settings: DatabaseSettings, removals: list[LoggedRemoval]) -> None:
    async with open_database(settings) as database, database.open_write_session.begin() as session:
        family_count = await backups.finish_restore(session, removals)
    print(f"Families prepared: {family_count}. Every session and invite code is revoked.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m kinweek.finish_restore", description=__doc__)
    parser.add_argument(
        "log_file", type=Path, help="the log of all server processes since the backup, or /dev/null"
    )
    try:
        with parser.parse_args().log_file.open(encoding="utf-8") as log_file:
            removals = parse_removals(log_file)
    except (OSError, ValueError) as error:
        parser.error(f"log_file cannot be read: {error}")
    configure_logging(logging.INFO)
    asyncio.run(prepare_database(load_settings(DatabaseSettings), removals))


if __name__ == "__main__":
    main()
