import pytest
from hypothesis import given
from hypothesis import strategies as st

from terrafolia.regions.cells import get_cell_centre, get_cell_id


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_cell_centre_is_within_half_a_cell(lat, lon):
    assert get_cell_centre(get_cell_id(lat, lon)) == pytest.approx((lat, lon), abs=0.050001)


def test_nearby_positions_share_a_cell():
    assert get_cell_id(38.01, -7.81) == get_cell_id(38.09, -7.89) == "380_-79"


@pytest.mark.parametrize("cell_id", ["", "380", "0380_-79", "-0_0", "900_0", "0_1800", "1_1\n"])
def test_invalid_cell_id_is_refused(cell_id):
    with pytest.raises(ValueError, match="cell_id"):
        get_cell_centre(cell_id)
