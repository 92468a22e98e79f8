"""Writes the OpenAPI document: `python -m awning.openapi openapi.json`."""

import json
from pathlib import Path
from typing import Any

import typer
from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from awning import VERSION
from awning.live.schemas import LiveCredentials, LiveMessage
from awning.main import api_router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Awning", version=VERSION)
    app.include_router(api_router)
    document = app.openapi()

    # FastAPI lists a route's security schemes as alternatives, but all of them are required.
    for path_item in document["paths"].values():
        for operation in path_item.values():
            if "security" in operation:
                names = sorted(name for scheme in operation["security"] for name in scheme)
                operation["security"] = [{name: [] for name in names}]

    # OpenAPI cannot describe a WebSocket route, so only its messages are added.
    _, live_schemas = models_json_schema(
        [(LiveCredentials, "validation"), (LiveMessage, "serialization")], ref_template=REF_TEMPLATE
    )
    schemas = live_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def write_openapi_document(output_path: Path) -> None:
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    typer.run(write_openapi_document)
