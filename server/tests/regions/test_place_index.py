import pytest

from terrafolia.regions.place_index import load_place_index


def search_places(query):
    return load_place_index().search_by_name(query, limit=10)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        (" EVORA ", "Évora"),
        ("E\u0301vora", "Évora"),
        ("saint etienne", "Saint-Étienne"),
        ("St. Etienne", "Saint-Étienne"),
        ("ste-maxime", "Sainte-Maxime"),
        ("l’hospitalet de llobregat", "L'Hospitalet de Llobregat"),
        ("lhospitalet de", "L'Hospitalet de Llobregat"),
        ("vandoeuvre les", "Vandœuvre-lès-Nancy"),
        ("Lisbon", "Lisboa"),
        ("llobregat", "L'Hospitalet de Llobregat"),
    ],
)
def test_query_as_typed_finds_the_place(query, expected_name):
    assert search_places(query)[0].name == expected_name


def test_exact_name_precedes_a_larger_partial_match():
    first_place, *other_places = search_places("Mora")

    assert first_place.name == "Mora"
    assert max(place.population for place in other_places) > first_place.population


def test_partial_matches_are_ordered_by_population():
    populations = [place.population for place in search_places("villanu")]

    assert len(populations) == 10
    assert populations == sorted(populations, reverse=True)


@pytest.mark.parametrize("query", ["", " - ", "%", "\x00", "zzzzqq"])
def test_query_without_a_match_finds_nothing(query):
    assert search_places(query) == []


def test_nearest_town_is_found():
    assert load_place_index().find_nearest(38.02, -7.87).name == "Beja"


def test_no_town_is_near_a_position_at_sea():
    assert load_place_index().find_nearest(38, -12) is None
