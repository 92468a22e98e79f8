import json

import pytest

from awning.config import Settings
from awning.geocoding.nominatim import is_public_instance, parse_results


def parse_places(*places):
    defaults = {"name": "", "display_name": "Berlin", "lat": "52.5", "lon": "13.4"}
    return parse_results(json.dumps([defaults | place for place in places]).encode())


@pytest.mark.parametrize(
    ("name", "display_name", "expected"),
    [
        ("Kiln", "Kiln, 12, Torstraße, Berlin", "Kiln"),
        ("", "12, Torstraße, Mitte, Berlin", "12, Torstraße"),
        (None, "Monaco", "Monaco"),
        ("Two\x00\nlines", "Two lines, Berlin", "Two lines"),
        ("東" * 41, "東京", "東" * 39 + "…"),
    ],
)
def test_short_label_is_a_valid_area_name(name, display_name, expected):
    [result] = parse_places({"name": name, "display_name": display_name})

    assert result.short_label == expected


def test_segments_of_one_street_give_one_result():
    assert [result.lat for result in parse_places({"lat": "52.5"}, {"lat": "52.6"})] == [52.5]


def test_place_beyond_85_degrees_is_skipped():
    assert parse_places({"lat": "-90"}) == []


def test_default_url_is_the_public_instance(settings):
    default_url = Settings.model_fields["nominatim_url"].default

    assert is_public_instance(settings.model_copy(update={"nominatim_url": default_url}))
    assert not is_public_instance(settings)
