import json

import pytest
import typer

from dev.replay import parse_area, read_snapshots, replay_snapshots
from tests.watch.harness import build_cafe_tags


def write_snapshot(directory, day, tags_by_id):
    time = f"{day}T00:00:00Z"
    position = {"lat": -33.87, "lon": 151.2}
    elements = [
        {"type": "node", "id": element_id, "version": version, "timestamp": time, "tags": tags}
        | position
        for element_id, (version, tags) in tags_by_id.items()
    ]
    path = directory / f"{day}.json"
    path.write_text(json.dumps({"osm3s": {"timestamp_osm_base": time}, "elements": elements}))
    return path


@pytest.mark.usefixtures("empty_database")
async def test_replay_reports_each_created_or_changed_opening(database_url, tmp_path):
    renamed = {1: (2, build_cafe_tags("Kiln"))}
    planned = {2: (1, build_cafe_tags("Marlin", prefix="planned"))}
    files = [
        write_snapshot(tmp_path, "2025-01-01", {1: (1, build_cafe_tags("Fern"))}),
        write_snapshot(tmp_path, "2025-02-01", renamed | planned),
        write_snapshot(tmp_path, "2026-01-01", renamed),
    ]

    records = replay_snapshots(
        database_url, [parse_area("-33.87, 151.2, 500")], read_snapshots(files)
    )

    assert [tuple(record.values()) async for record in records] == [
        ("2025-02-01.json", "node/1", "Kiln", "cafe", "open", "Fern", False),
        ("2025-02-01.json", "node/2", "Marlin", "cafe", "preopening", None, True),
        ("2026-01-01.json", "node/2", "Marlin", "cafe", "withdrawn", None, False),
    ]


def test_files_out_of_order_are_refused(tmp_path):
    files = [write_snapshot(tmp_path, day, {}) for day in ("2026-01-01", "2025-01-01")]

    with pytest.raises(typer.BadParameter, match="older than the file before it"):
        read_snapshots(files)


@pytest.mark.parametrize(
    ("text", "message"), [("52.5,13.4", "LAT,LON,RADIUS"), ("52.5,13.4,9000", "radius_m")]
)
def test_invalid_area_is_refused_with_its_cause(text, message):
    with pytest.raises(typer.BadParameter, match=message):
        parse_area(text)
