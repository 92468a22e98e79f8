"""A Nominatim API that searches the streets in data/streets.json."""

from pathlib import Path

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json

from awning.text import normalize_text

STREETS_PATH = Path(__file__).parent / "data" / "streets.json"


class Street(BaseModel):
    """A result in the `jsonv2` format, whose coordinates are strings."""

    name: str
    display_name: str
    lat: str
    lon: str


def load_streets() -> list[Street]:
    return TypeAdapter(list[Street]).validate_json(STREETS_PATH.read_bytes())


def matches_query(street: Street, query: str) -> bool:
    """Each word of `query`, except a house number, must start a word of the address."""
    address_words = normalize_text(street.display_name).split()
    query_words = [word for word in normalize_text(query).split() if not word.isdigit()]
    return bool(query_words) and all(
        any(word.startswith(query_word) for word in address_words) for query_word in query_words
    )


class FakeNominatim:
    def __init__(self) -> None:
        self.is_failing = False
        self._streets = load_streets()
        self.router = APIRouter()
        self.router.add_api_route("/search", self._search_streets)

    async def _search_streets(self, q: str, limit: int = 10) -> Response:
        if self.is_failing:
            return HTMLResponse("<h1>Service Unavailable</h1>", 503)
        streets = [street for street in self._streets if matches_query(street, q)]
        return Response(to_json(streets[:limit]), media_type="application/json")
