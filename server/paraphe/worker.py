"""Entry of the Celery worker and scheduler: `celery --app paraphe.worker worker` and `beat`."""

from celery import Celery
from celery.signals import setup_logging

from paraphe.production import create_production_app

app: Celery = create_production_app("threading").extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the logging configuration unless this signal has a receiver."""
