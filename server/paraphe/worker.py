"""Entry of the Celery worker and scheduler: `celery --app paraphe.worker worker` and `beat`."""

from celery import Celery

from paraphe.production import create_production_app

app: Celery = create_production_app("threading").extensions["celery"]
