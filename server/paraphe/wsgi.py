"""Entry of the web workers (`gunicorn`) and of the commands (`flask --app paraphe.wsgi`)."""

from paraphe.live.sockets import start_subscription_checks
from paraphe.production import create_production_app

app = create_production_app("gevent")
start_subscription_checks(app)
