"""The Flask application."""

from flask import Blueprint, Flask

from dev.simulator.state import Simulator
from dev.simulator.web import control, documents, gateway, graphql_endpoint, oauth
from dev.simulator.web.context import ENVIRONMENT_PREFIX, store_environment


def create_app(simulator: Simulator) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.extensions["simulator"] = simulator
    app.url_value_preprocessor(store_environment)

    platform = Blueprint("platform", __name__, url_prefix=ENVIRONMENT_PREFIX)
    platform.before_request(gateway.admit_request)
    platform.after_request(gateway.finish_response)
    for blueprint in (graphql_endpoint.blueprint, oauth.blueprint, documents.blueprint):
        platform.register_blueprint(blueprint)
    app.register_blueprint(platform)
    app.register_blueprint(control.blueprint)
    return app
