from terrafolia.openapi import build_openapi_document


def test_language_maps_require_only_english():
    schemas = build_openapi_document()["components"]["schemas"]

    assert schemas["LanguageMap"]["required"] == ["en"]
    assert schemas["LanguageListMap"]["required"] == ["en"]
