"""Weather."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "weather_cell",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("timezone", sa.String(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_requested_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "id ~ '^(0|-?[1-9][0-9]{0,2})_(0|-?[1-9][0-9]{0,3})$'",
            name="weather_cell_id_is_malformed",
        ),
        sa.CheckConstraint(
            "last_requested_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="weather_cell_last_requested_at_is_out_of_range",
        ),
        sa.CheckConstraint(
            "updated_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="weather_cell_updated_at_is_out_of_range",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "weather_day",
        sa.Column("region_cell_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("t_min", sa.Float(), nullable=False),
        sa.Column("t_max", sa.Float(), nullable=False),
        sa.Column("precip_mm", sa.Float(), nullable=False),
        sa.Column("wind_ms", sa.Float(), nullable=False),
        sa.Column("daytime_wind_ms", sa.Float(), nullable=False),
        sa.Column("wind_dir_deg", sa.Integer(), nullable=False),
        sa.Column("cloud_cover_percent", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "observed",
                "forecast",
                name="weather_day_source_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "date BETWEEN '1969-01-01' AND '2200-01-01'", name="weather_day_date_is_out_of_range"
        ),
        sa.CheckConstraint(
            "cloud_cover_percent BETWEEN 0 AND 100",
            name="weather_day_cloud_cover_percent_is_out_of_range",
        ),
        sa.CheckConstraint(
            "daytime_wind_ms BETWEEN 0 AND 500", name="weather_day_daytime_wind_ms_is_out_of_range"
        ),
        sa.CheckConstraint(
            "precip_mm BETWEEN 0 AND 15000", name="weather_day_precip_mm_is_out_of_range"
        ),
        sa.CheckConstraint("t_max BETWEEN -100 AND 70", name="weather_day_t_max_is_out_of_range"),
        sa.CheckConstraint("t_min BETWEEN -100 AND 70", name="weather_day_t_min_is_out_of_range"),
        sa.CheckConstraint(
            "wind_dir_deg BETWEEN 0 AND 359", name="weather_day_wind_dir_deg_is_out_of_range"
        ),
        sa.CheckConstraint("wind_ms BETWEEN 0 AND 500", name="weather_day_wind_ms_is_out_of_range"),
        sa.ForeignKeyConstraint(["region_cell_id"], ["weather_cell.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("region_cell_id", "date"),
    )
