"""Parsing of content files, with errors that name the file and the field."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


class ContentError(Exception):
    def __init__(self, path: Path, message: str, field: str = "") -> None:
        location = f"{path}: {field}" if field else str(path)
        super().__init__(f"{location}: {message}")


def read_content_bytes(path: Path) -> bytes:
    if not path.is_file():
        raise ContentError(path, "the file does not exist")
    return path.read_bytes()


def parse_content_file(path: Path, model_class: type[ModelT]) -> ModelT:
    """Parse the YAML or JSON file at `path` as `model_class`."""
    try:
        return model_class.model_validate(yaml.load(read_content_bytes(path), yaml.CSafeLoader))
    except yaml.YAMLError as error:
        raise ContentError(path, f"invalid YAML: {error}") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        field = ".".join(map(str, first_error["loc"]))
        raise ContentError(path, first_error["msg"], field) from error
