"""Decides which requests serve the cells that are due."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import IntEnum

from awning.watch.cells import EPOCH
from awning.watch.models import Cell
from awning.watch.regions import Region, merge_cells

# Covers edits that reach Overpass after edits with a later timestamp.
CURSOR_OVERLAP = timedelta(minutes=10)
REFRESH_INTERVAL = timedelta(days=1)
MAX_REGIONS_PER_REQUEST = 10


class FetchKind(IntEnum):
    """In order of priority."""

    BASELINE = 1
    INCREMENTAL = 2
    REFRESH = 3


@dataclass(frozen=True)
class Fetch:
    kind: FetchKind
    # Each region's `newer:` time, which only an incremental fetch has.
    regions: dict[Region, datetime | None]
    is_paid: bool

    @property
    def cell_ids(self) -> set[int]:
        return {cell_id for region in self.regions for cell_id in region.cell_ids}


def plan_fetches(
    cells: Sequence[Cell], paid_cell_ids: Collection[int], now: datetime
) -> list[Fetch]:
    """Return fetches that cover each of `cells` once, the most urgent first."""
    cursors = {cell.id: cell.cursor for cell in cells if cell.cursor}
    timeout_counts = {cell.id: cell.timeout_count for cell in cells}
    retry_times = {cell.id: cell.retry_at or EPOCH for cell in cells}
    stale_cell_ids = {
        cell.id
        for cell in cells
        if cell.refreshed_at is None or now - cell.refreshed_at >= REFRESH_INTERVAL
    }

    def is_paid(region: Region) -> bool:
        return not region.cell_ids.isdisjoint(paid_cell_ids)

    def build_incremental_fetch(regions: Sequence[Region]) -> Fetch:
        newer_times: dict[Region, datetime | None] = {
            region: min(cursors[cell_id] for cell_id in region.cell_ids) - CURSOR_OVERLAP
            for region in regions
        }
        return Fetch(FetchKind.INCREMENTAL, newer_times, any(map(is_paid, regions)))

    def get_priority(fetch: Fetch) -> tuple[datetime, bool, FetchKind, datetime]:
        cell_ids = fetch.cell_ids
        retry_at = max(retry_times[cell_id] for cell_id in cell_ids)
        oldest_cursor = min(cursors.get(cell_id, now) for cell_id in cell_ids)
        # A failure ends the poll, so the region that failed last goes last.
        return retry_at, not fetch.is_paid, fetch.kind, oldest_cursor

    new_cells = {cell.id: cell.timeout_count for cell in cells if cell.cursor is None}
    fetches = [
        Fetch(FetchKind.BASELINE, {region: None}, is_paid(region))
        for region in merge_cells(new_cells)
    ]
    batched_regions = []
    for region in merge_cells({cell_id: timeout_counts[cell_id] for cell_id in cursors}):
        if not region.cell_ids.isdisjoint(stale_cell_ids):
            fetches.append(Fetch(FetchKind.REFRESH, {region: None}, is_paid(region)))
        elif any(timeout_counts[cell_id] for cell_id in region.cell_ids):
            # Sent alone, so that a second timeout splits only the region that causes it.
            fetches.append(build_incremental_fetch([region]))
        else:
            batched_regions.append(region)
    batched_regions.sort(key=is_paid, reverse=True)
    for start in range(0, len(batched_regions), MAX_REGIONS_PER_REQUEST):
        batch = batched_regions[start : start + MAX_REGIONS_PER_REQUEST]
        fetches.append(build_incremental_fetch(batch))
    return sorted(fetches, key=get_priority)
