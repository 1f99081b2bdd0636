"""Production entry point: `uvicorn kotsu.main:app`."""

import gc

from kotsu.app import create_app
from kotsu.request_log import RequestLogMiddleware, configure_logging
from kotsu.resources import create_production_resources
from kotsu.settings import Settings

configure_logging()
app = RequestLogMiddleware(create_app(create_production_resources(Settings())))
# Without this, each full garbage collection rescans every imported module and delays requests.
gc.freeze()
