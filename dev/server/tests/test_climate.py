from datetime import date, timedelta

from dev.server.fakes.climate import generate_day_pattern

JANUARY = date(2027, 1, 11)
JULY = date(2027, 7, 11)


def test_a_cell_and_date_always_have_the_same_weather():
    first_pattern = generate_day_pattern(38.05, -7.85, JANUARY)
    generate_day_pattern.cache_clear()

    assert generate_day_pattern(38.05, -7.85, JANUARY) == first_pattern


def test_seasons_follow_the_hemisphere():
    def calculate_july_warming(lat):
        january, july = (generate_day_pattern(lat, 0.05, day) for day in (JANUARY, JULY))
        return july.mean_temperature_c - january.mean_temperature_c

    assert calculate_july_warming(38.05) > 0 > calculate_july_warming(-38.05)


def test_a_winter_week_has_a_windy_day_and_a_wet_one():
    week = [generate_day_pattern(38.05, -7.85, JANUARY + timedelta(index)) for index in range(7)]

    assert max(day.wind_ms for day in week) > 4
    assert max(day.precip_mm for day in week) > 20
