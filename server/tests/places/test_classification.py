from datetime import UTC, date, datetime

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from awning.places.categories import CLOSED_PREFIXES, PLANNED_PREFIXES, classify_tags
from awning.places.changes import is_established
from awning.places.elements import Element, build_place_values
from awning.places.models import Place
from awning.places.names import do_names_match
from awning.places.states import is_preopening

NOW = datetime(2027, 3, 10, 12, 0, tzinfo=UTC)


def build_values(tags):
    element = Element(type="node", id=1, lat=52.5, lon=13.4, version=1, timestamp=NOW, tags=tags)
    return build_place_values(element)


def parse_tags(text):
    return dict(pair.split("=") for pair in text.split(", "))


@pytest.mark.parametrize(
    ("tags", "expected_category"),
    [
        ("amenity=wine_bar", "wine_bar"),
        ("amenity=bar, bar=wine", "wine_bar"),
        ("amenity=bar, cuisine=tapas;wine_bar", "wine_bar"),
        ("amenity=bar, drink:wine=served", "wine_bar"),
        ("amenity=bar, name=Weinbar Nord", "wine_bar"),
        ("amenity=bar, name=L'Enoteca", "wine_bar"),
        ("amenity=bar, name=Vintage Swine", "bar"),
        ("amenity=restaurant, name=Wine House", "restaurant"),
        ("shop=bakery, amenity=cafe", "bakery"),
        ("shop=pastry", "bakery"),
        ("amenity=restaurant ; cafe", "cafe"),
        ("amenity=ice_cream", "cafe"),
        ("amenity=bar;restaurant", "restaurant"),
        ("amenity=fast_food", "restaurant"),
        ("amenity=pub", "bar"),
        ("amenity=biergarten", "bar"),
        ("tourism=gallery, shop=gift", "gallery"),
        ("shop=art", "gallery"),
        ("leisure=fitness_centre", "fitness"),
        ("amenity=gym", "fitness"),
        ("shop=books", "shop"),
        ("shop=books, construction:amenity=cafe", "shop"),
        ("amenity=cafe, disused:shop=bakery", "cafe"),
    ],
)
def test_first_matching_row_gives_the_category(tags, expected_category):
    assert classify_tags(parse_tags(tags)) == (expected_category, "active")


@pytest.mark.parametrize("tags", ["shop=no", "shop= ; ", "amenity=bank", "razed:amenity=cafe"])
def test_other_elements_are_not_venues(tags):
    assert classify_tags(parse_tags(tags)) is None


@pytest.mark.parametrize(
    ("tags", "expected_lifecycle"),
    [
        *((f"{prefix}:amenity=cafe", "planned") for prefix in PLANNED_PREFIXES),
        *((f"{prefix}:amenity=cafe", "closed") for prefix in CLOSED_PREFIXES),
        ("shop=vacant", "closed"),
        ("disused:shop=books, planned:amenity=cafe", "planned"),
    ],
)
def test_prefix_gives_the_lifecycle(tags, expected_lifecycle):
    assert classify_tags(parse_tags(tags))[1] == expected_lifecycle


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("amenity=cafe, opening_date=2027-03-11", True),
        ("amenity=cafe, opening_date=2027-03-10", False),
        ("amenity=cafe, opening_date=2027-03", True),
        ("amenity=cafe, opening_date=2027", True),
        ("amenity=cafe, opening_date=spring", False),
        ("amenity=cafe, start_date=2027-04", True),
        ("amenity=cafe, start_date=2027", False),
        ("construction:amenity=cafe, opening_date=2027-03-01", False),
        ("construction:amenity=cafe, opening_date=2027-02-30", True),
        ("disused:amenity=cafe, opening_date=2028", False),
    ],
)
def test_date_decides_the_state_where_it_parses(tags, expected):
    assert is_preopening(Place(**build_values(parse_tags(tags))), NOW, UTC) is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (" 2028-2-3 ", (date(2028, 2, 3), "day", date(2028, 2, 3))),
        ("2028/02/03", (date(2028, 2, 3), "day", date(2028, 2, 3))),
        ("3.2.2028", (date(2028, 2, 3), "day", date(2028, 2, 3))),
        ("2028-02-03T10:00", (date(2028, 2, 3), "day", date(2028, 2, 3))),
        ("03/02/2028", (None, None, None)),
        ("2028-02", (date(2028, 2, 1), "month", date(2028, 3, 1))),
        ("2028", (date(2028, 1, 1), "year", date(2029, 1, 1))),
    ],
)
def test_period_opens_on_the_day_after_it_ends(value, expected):
    place = Place(**build_values({"amenity": "cafe", "opening_date": value}))

    assert (place.opening_date, place.opening_date_precision, place.opens_on) == expected


@pytest.mark.parametrize("value", ["~1920", "1920s", "1886..1888", "1970-11;2006-05", "3/4/2016"])
def test_inexact_start_date_with_only_old_years_is_established(value):
    assert is_established({"start_date": value}, NOW)


@pytest.mark.parametrize("value", ["late 2026", "1970;2027", "recently"])
def test_other_inexact_start_dates_are_ignored(value):
    assert not is_established({"start_date": value}, NOW)


@pytest.mark.parametrize(
    ("tags", "expected_name"),
    [
        ("name= Kiln\nCoffee , name:en=Oven, brand=Chain", "Kiln Coffee"),
        ("name:de=Ofen, name:en=Oven, brand=Chain", "Oven"),
        ("name= , name:etymology=Pottery, brand=Chain", "Chain"),
        ("old_name=Fern", None),
    ],
)
def test_name_falls_back_to_a_translation_then_the_brand(tags, expected_name):
    assert build_values(parse_tags(f"amenity=cafe, {tags}"))["name"] == expected_name


@pytest.mark.parametrize(
    ("tags", "expected_text"),
    [
        ("addr:street=Torstraße, addr:housenumber=4, addr:city=Berlin", "Torstraße 4, Berlin"),
        ("addr:housenumber=4, addr:city=Berlin", None),
    ],
)
def test_address_needs_a_street(tags, expected_text):
    assert build_values(parse_tags(f"amenity=cafe, {tags}"))["address_text"] == expected_text


tag_text = st.text(st.characters(codec="utf-8", exclude_characters="\x00"))
tag_keys = tag_text | st.sampled_from(
    ["amenity", "planned:shop", "name", "name:en", "cuisine", "opening_date", "start_date"]
)
date_text = st.from_regex(r"\d{4}(-\d{1,2}){0,2}", fullmatch=True)
tag_values = tag_text | date_text | st.sampled_from(["bar", "vacant", "9999", "0000-00", "²"])


@seed(1)
@settings(max_examples=500, deadline=None, database=None)
@given(st.dictionaries(tag_keys, tag_values))
def test_no_tag_value_crashes_classification(tags):
    place = Place(**build_values(tags | {"shop": "books"}))

    assert is_preopening(place, NOW) in (True, False)
    assert is_established(place.tags, NOW) in (True, False)
    assert do_names_match(place.name, place.name) is (place.name is not None)
