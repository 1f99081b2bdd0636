"""Production entry point: `uvicorn kotsu.main:app`."""

from kotsu.app import create_app
from kotsu.request_log import RequestLogMiddleware, configure_logging
from kotsu.resources import create_production_resources
from kotsu.settings import Settings

configure_logging()
app = RequestLogMiddleware(create_app(create_production_resources(Settings())))
