"""Extend the premium period of the family that an account belongs to."""

import argparse
import asyncio
from datetime import timedelta

from kinweek.clock import format_instant
from kinweek.config import DatabaseSettings, load_settings
from kinweek.database import open_database
from kinweek.errors import NotFoundError
from kinweek.schemas.auth import normalize_email
from kinweek.services import billing

MAX_DAY_COUNT = 3650


async def run_grant(settings: DatabaseSettings, email: str, duration: timedelta) -> None:
    async with open_database(settings) as database, database.open_write_session.begin() as session:
        try:
            premium_until = await billing.grant_premium(session, email, duration)
        except NotFoundError as error:
            raise SystemExit(str(error)) from None
    print(f"The family of {email} has premium until {format_instant(premium_until)}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m kinweek.grant_premium", description=__doc__)
    parser.add_argument("email", type=normalize_email, help="e-mail address of any member")
    parser.add_argument("--days", type=int, default=365, help="default: %(default)s")
    arguments = parser.parse_args()
    if not 1 <= arguments.days <= MAX_DAY_COUNT:
        parser.error(f"--days must be between 1 and {MAX_DAY_COUNT}, received {arguments.days}")
    settings = load_settings(DatabaseSettings)
    asyncio.run(run_grant(settings, arguments.email, timedelta(days=arguments.days)))


if __name__ == "__main__":
    main()
