from hypothesis import given, seed, settings
from hypothesis import strategies as st

from awning.geo import get_distance_m, move_point
from awning.watch.grid import get_cell_bounds, get_cell_id, get_circle_cell_ids
from awning.watch.regions import merge_cells

latitudes = st.floats(-85, 85) | st.sampled_from([-85, 0, 52.52, 52.56, 85])
longitudes = st.floats(-180, 180) | st.floats(179.7, 180) | st.floats(-180, -179.7)
radii = st.integers(100, 3050)
radius_fractions = st.floats(0, 1) | st.just(1)


@seed(1)
@settings(max_examples=1000, deadline=None, database=None)
@given(latitudes, longitudes, radii, radius_fractions, st.floats(0, 360), st.integers(0, 5))
def test_cells_and_regions_cover_the_whole_circle(lat, lon, radius_m, fraction, bearing, timeouts):
    point = move_point(lat, lon, radius_m * fraction, bearing)

    regions = merge_cells(dict.fromkeys(get_circle_cell_ids(lat, lon, radius_m), timeouts))

    (region,) = [region for region in regions if get_cell_id(*point) in region.cell_ids]
    assert region.bounds.south <= point[0] <= region.bounds.north
    assert -180 <= region.bounds.west <= point[1] <= region.bounds.east <= 180
    assert get_distance_m(*region.bounds.center, *point) <= region.radius_m


@seed(1)
@settings(deadline=None, database=None)
@given(latitudes, longitudes)
def test_cell_is_about_2_km_wide_everywhere(lat, lon):
    bounds = get_cell_bounds(get_cell_id(lat, lon))

    assert 2100 < get_distance_m(lat, bounds.west, lat, bounds.east) < 2350


def test_city_merges_into_regions_at_most_20_km_wide():
    regions = merge_cells(dict.fromkeys(get_circle_cell_ids(52.52, 13.4, 20_000), 0))

    widths_m = [
        get_distance_m(south, west, south, east)
        for south, west, _, east in (region.bounds for region in regions)
    ]
    assert 17_000 < max(widths_m) <= 20_000


def test_cells_that_do_not_touch_stay_separate_regions():
    cell_ids = [get_cell_id(52.41, 13.4), get_cell_id(52.43, 13.4), get_cell_id(52.51, 13.4)]

    regions = merge_cells(dict.fromkeys(cell_ids, 0))

    assert [len(region.cell_ids) for region in regions] == [2, 1]
