"""Weather cells: 0.1° squares, identified by the row and column of their south-west corner."""

import math
import re

CELLS_PER_DEGREE = 10
ROW_RANGE = range(-90 * CELLS_PER_DEGREE, 90 * CELLS_PER_DEGREE)
COLUMN_RANGE = range(-180 * CELLS_PER_DEGREE, 180 * CELLS_PER_DEGREE)
# Leading zeros and "-0" are excluded, so each cell has exactly one id.
CELL_ID_PATTERN = "^(0|-?[1-9][0-9]{0,2})_(0|-?[1-9][0-9]{0,3})$"


def get_cell_id(lat: float, lon: float) -> str:
    """Return the id of the cell that contains the position: (38.02, -7.86) is in `380_-79`."""
    row = min(math.floor(lat * CELLS_PER_DEGREE), ROW_RANGE[-1])
    column = min(math.floor(lon * CELLS_PER_DEGREE), COLUMN_RANGE[-1])
    return f"{row}_{column}"


def get_cell_centre(cell_id: str) -> tuple[float, float]:
    """Return (lat, lon). Raise ValueError when `cell_id` is malformed or out of range."""
    match = re.fullmatch(CELL_ID_PATTERN, cell_id)
    if match is None or int(match[1]) not in ROW_RANGE or int(match[2]) not in COLUMN_RANGE:
        raise ValueError("cell_id must be a weatherCellId, such as 380_-79")
    return (int(match[1]) + 0.5) / CELLS_PER_DEGREE, (int(match[2]) + 0.5) / CELLS_PER_DEGREE
