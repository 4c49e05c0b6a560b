"""The production app, which `python -m kinweek` serves."""

import logging

from kinweek.app import create_app
from kinweek.config import Settings, SmtpSettings, load_settings
from kinweek.logs import configure_logging
from kinweek.services.mail import SmtpMailer


class ProductionSettings(SmtpSettings, Settings):
    pass


settings = load_settings(ProductionSettings)
configure_logging(logging.INFO)
app = create_app(settings, SmtpMailer(settings))
