import os

from dev.server.processes import HOST

# The end-to-end suite uses the ports below these. Each pytest-xdist worker gets its own pair.
WORKER_INDEX = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
API_PORT = int(os.environ.get("E2E_PORT", "8100")) + 4 + 2 * WORKER_INDEX
REDIS_PORT = API_PORT + 1
API_URL = f"http://{HOST}:{API_PORT}"
