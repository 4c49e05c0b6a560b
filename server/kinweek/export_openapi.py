"""Print the OpenAPI document: `python -m kinweek.export_openapi`."""

import json

from kinweek.app import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
