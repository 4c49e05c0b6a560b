import asyncio

from celery import Celery
from celery.schedules import crontab

from kinweek.config import WorkerSettings
from kinweek.jobs import cleanup


def create_celery_app(settings: WorkerSettings) -> Celery:
    """Each job is idempotent, so the next run makes up for one that failed. Times are in UTC."""
    app = Celery("kinweek", broker=settings.redis_url)
    app.conf.broker_connection_max_retries = None

    @app.task(name="purge_expired_rows", shared=False)
    def purge_expired_rows() -> None:
        asyncio.run(cleanup.purge_expired_rows(settings))

    @app.task(name="erase_deleted_content", shared=False)
    def erase_deleted_content() -> None:
        asyncio.run(cleanup.erase_deleted_content(settings))

    app.conf.beat_schedule = {
        "hourly": {"task": "purge_expired_rows", "schedule": crontab(minute=0)},
        "daily": {"task": "erase_deleted_content", "schedule": crontab(hour=3, minute=30)},
    }
    return app
