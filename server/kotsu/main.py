"""Production entry point: `uvicorn kotsu.main:app`."""

from kotsu.app import create_app
from kotsu.resources import create_production_resources
from kotsu.settings import Settings

app = create_app(create_production_resources(Settings()))
