"""Prepare a database that was restored from a backup. Run it before the server starts."""

import argparse
import asyncio

from kinweek.config import DatabaseSettings, load_settings
from kinweek.database import open_database
from kinweek.services import backups


async def prepare_database(settings: DatabaseSettings) -> None:
    async with open_database(settings) as database, database.open_write_session.begin() as session:
        family_count = await backups.finish_restore(session)
    print(f"Families prepared: {family_count}. Every session and invite code is revoked.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m kinweek.finish_restore", description=__doc__)
    parser.parse_args()
    asyncio.run(prepare_database(load_settings(DatabaseSettings)))


if __name__ == "__main__":
    main()
