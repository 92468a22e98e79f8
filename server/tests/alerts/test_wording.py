from datetime import date

import pytest

from awning.alerts.models import AlertKind, DeliveryMode
from awning.alerts.pushes import build_push
from awning.alerts.selection import Selection
from awning.alerts.wording import format_distance, format_push_text
from awning.places.models import Category, DatePrecision
from tests.alerts.builders import build_alert
from tests.factories import START_TIME

TODAY = date(2027, 3, 10)


def format_realtime_text(*alerts):
    return format_push_text(alerts, DeliveryMode.REALTIME, TODAY)


def test_single_place_says_what_where_and_how_far():
    alert = build_alert(category=Category.WINE_BAR, address_text="Torstraße 12")

    assert format_realtime_text(alert) == (
        "Now open: Kiln",
        "Wine bar · 240 m from Home · Torstraße 12",
    )


def test_former_name_is_mentioned():
    _, body = format_realtime_text(build_alert(former_name="Café Alt"))

    assert body == "Cafe · 240 m from Home · Formerly Café Alt"


@pytest.mark.parametrize(
    ("opening_date", "precision", "expected"),
    [
        (date(2027, 4, 1), DatePrecision.DAY, "Opens 1 April"),
        (date(2028, 1, 15), DatePrecision.DAY, "Opens 15 January 2028"),
        (date(2027, 5, 1), DatePrecision.MONTH, "Opens in May"),
        (date(2028, 1, 1), DatePrecision.YEAR, "Opens in 2028"),
    ],
)
def test_heads_up_gives_the_date_as_precisely_as_the_map(opening_date, precision, expected):
    alert = build_alert(
        kind=AlertKind.HEADS_UP, opening_date=opening_date, opening_date_precision=precision
    )

    assert format_realtime_text(alert) == (
        "Coming soon: Kiln",
        f"Cafe · 240 m from Home · {expected}",
    )


@pytest.mark.parametrize(
    ("precision", "expected"),
    [(DatePrecision.DAY, "Opens today: Kiln"), (DatePrecision.MONTH, "Now open: Kiln")],
)
def test_only_an_exact_date_opens_today(precision, expected):
    alert = build_alert(opening_date=TODAY, opening_date_precision=precision)

    assert format_realtime_text(alert)[0] == expected


@pytest.mark.parametrize(
    ("distance_m", "expected"),
    [(990, "990 m"), (1000, "1.0 km"), (1250, "1.3 km"), (2960, "3.0 km")],
)
def test_distance_switches_to_kilometres(distance_m, expected):
    assert format_distance(distance_m) == expected


def test_group_lists_each_place():
    heads_up = build_alert(name="Verre", kind=AlertKind.HEADS_UP, area_name="Work", distance_m=80)

    assert format_realtime_text(build_alert(), heads_up) == (
        "2 new places in your areas",
        "Kiln · Cafe · 240 m from Home\nVerre (soon) · Cafe · 80 m from Work",
    )


def test_group_of_heads_ups_does_not_call_them_new():
    title, _ = format_realtime_text(*[build_alert(kind=AlertKind.HEADS_UP)] * 2)

    assert title == "2 places coming soon in Home"


@pytest.mark.parametrize(
    ("place_count", "line_count", "last_line"),
    [(20, 20, "Kiln · Cafe · 240 m from Home"), (23, 21, "and 3 more")],
)
def test_digest_lists_twenty_places_and_counts_the_rest(place_count, line_count, last_line):
    title, body = format_push_text([build_alert()] * place_count, DeliveryMode.MONTHLY, TODAY)

    assert title == f"Monthly digest: {place_count} new places in Home"
    assert len(body.splitlines()) == line_count
    assert body.splitlines()[-1] == last_line


def test_name_cannot_add_lines_or_reverse_the_text():
    title, _ = format_realtime_text(build_alert(name="Kiln\n\u2028\u202e{name} %s\x1b"))

    assert title == "Now open: Kiln {name} %s"


@pytest.mark.parametrize("character", ["a", "ж", "咖", "🥐", '"', "\\"])
@pytest.mark.parametrize("place_count", [1, 1000])
def test_payload_stays_under_4_kb_in_any_script(character, place_count):
    alert = build_alert(
        name=character * 255,
        former_name=character * 255,
        address_text=character * 255,
        area_name=character * 40,
        category=Category.RESTAURANT,
        kind=AlertKind.HEADS_UP,
        distance_m=2990,
    )

    push = build_push(Selection(members=[alert] * place_count), TODAY, START_TIME)

    assert "…" in push.body
    assert len(push.model_dump_json().encode()) < 3900
