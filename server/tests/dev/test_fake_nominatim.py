import pytest

from dev.fake_nominatim import load_streets, matches_query


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("Auguststraße", ["Auguststraße"]),
        ("  AUGUSTSTRASSE 21, berlin", ["Auguststraße"]),
        ("paul lin", ["Paul-Lincke-Ufer"]),
        ("august", ["Auguststraße", "Rua Augusta"]),
        ("竹下", ["竹下通り"]),
        ("Auguststraße London", []),
        ("?", []),
    ],
)
def test_query_matches_the_start_of_address_words(query, expected_names):
    names = [street.name for street in load_streets() if matches_query(street, query)]

    assert names == expected_names
