-- Limits on the values in region.polygon. The API skips and logs invalid geometry, such as
-- crossing edges.

ALTER TABLE region
    -- GIS programs export national grids, in metres, unless told otherwise.
    ADD CONSTRAINT region_polygon_must_use_degrees_of_longitude_and_latitude CHECK (NOT jsonb_path_exists(
        polygon,
        'strict $.coordinates.** ? (@.type() == "array") ? (@[0].abs() > 180 || @[1].abs() > 90)',
        silent => true
    )),
    -- JSONB holds depths and numbers that the API's JSON parser rejects.
    ADD CONSTRAINT region_polygon_nesting_or_number_is_too_large CHECK (
        NOT jsonb_path_exists(polygon, 'strict $.**{10 to last}')
        AND NOT jsonb_path_exists(polygon, 'strict $.** ? (@.type() == "number" && @.abs() > 1e15)')
    );
