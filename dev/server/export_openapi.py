"""Writes server/openapi.json."""

import json

from dev.server.main import app
from kotsu.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")
