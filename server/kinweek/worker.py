"""Entry point of the background jobs: `celery --app kinweek.worker worker --beat`."""

import logging

from celery.signals import setup_logging

from kinweek.config import WorkerSettings, load_settings
from kinweek.jobs.schedule import create_celery_app
from kinweek.logs import configure_logging

app = create_celery_app(load_settings(WorkerSettings))


def configure_worker_logging(**signal_arguments: object) -> None:
    configure_logging(logging.INFO)


# Celery installs its own log format unless this signal has a receiver.
setup_logging.connect(configure_worker_logging)
