"""Reads command-line values as people type or paste them."""

import re

import typer

from awning.plans.models import Plan

# `01/02/2027` is left out, because its meaning depends on the reader.
DATE_FORMATS = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%d.%m.%Y",
    "%d %B %Y",
    "%d %b %Y",
    "%B %d, %Y",
    "%b %d, %Y",
    "%B %d %Y",
    "%b %d %Y",
]
ELEMENT_TYPES = {"n": "node", "w": "way", "r": "relation"}
PLACE_ID_PATTERN = re.compile(
    r"(?:\S+/)?(node|way|relation|n|w|r)[\s/]*([0-9]{1,18})(?:[/?#]\S*)?", re.IGNORECASE
)


def parse_plan(text: str) -> Plan:
    try:
        return Plan(text.strip().lower())
    except ValueError:
        raise typer.BadParameter(f"{text!r} is not one of {', '.join(Plan)}") from None


def parse_place_id(text: str) -> str:
    """Accept `node/123`, `Node 123`, `n123` and the element's address on openstreetmap.org."""
    match = PLACE_ID_PATTERN.fullmatch(text.strip())
    if match is None:
        raise typer.BadParameter(f"{text!r} is not an OpenStreetMap element such as node/123")
    element_type, element_id = match.groups()
    return f"{ELEMENT_TYPES[element_type[0].lower()]}/{int(element_id)}"
