-- Converts spreadsheet cells, and loads recommendation rows with \copy.

-- Trims white space, no-break spaces and a byte order mark. An empty cell becomes NULL.
CREATE FUNCTION clean_text(cell text) RETURNS text IMMUTABLE STRICT
RETURN nullif(
    normalize(replace(btrim(cell, E' \t\r\n\u00A0\u202F\u200B\uFEFF'), E'\r\n', E'\n'), NFC), ''
);

CREATE FUNCTION parse_number(cell text) RETURNS numeric LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    number text := translate(clean_text(cell), E'\u00A0\u202F\u2009', '   ');
BEGIN
    IF number ~ '^-?[1-9][0-9]{0,2}[.,][0-9]{3}$' THEN
        PERFORM raise_violation('number_is_ambiguous', format(
            'The cell %L has either a thousands separator or three decimals. Write %s or %s0.',
            number, translate(number, '.,', ''), number));
    ELSIF number !~ '^-?([0-9]+|[0-9]{1,3}( [0-9]{3})+)([.,][0-9]+)?$' THEN
        PERFORM raise_violation('cell_must_be_a_number', format(
            'The cell %L must be a number such as 2,5 or 1250, with no unit or thousands separator.',
            number));
    END IF;
    RETURN trim_scale(translate(number, ', ', '.')::numeric);
END $$;

CREATE FUNCTION parse_integer(cell text) RETURNS integer LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
    IF scale(parse_number(cell)) > 0 THEN
        PERFORM raise_violation('cell_must_be_a_whole_number', format('The cell is %L.', cell));
    END IF;
    RETURN parse_number(cell);
END $$;

-- Spreadsheets save booleans in the language of their interface.
CREATE FUNCTION parse_boolean(cell text) RETURNS boolean LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    word text := lower(translate(clean_text(cell), 'íÍãÃ', 'iiaa'));
    is_true boolean := word = ANY ('{true,verdadero,verdadeiro,vrai,yes,si,sim,oui,1,x}');
BEGIN
    IF NOT is_true AND word <> ALL ('{false,falso,faux,no,nao,non,0}') THEN
        PERFORM raise_violation('cell_must_be_yes_or_no', format('The cell is %L.', cell));
    END IF;
    RETURN is_true;
END $$;

-- Omits empty translations, and returns NULL when all are empty.
CREATE FUNCTION build_language_map(
    en text, es text DEFAULT NULL, pt text DEFAULT NULL, fr text DEFAULT NULL
) RETURNS jsonb STABLE
RETURN nullif(jsonb_strip_nulls(jsonb_build_object(
    'en', clean_text(en), 'es', clean_text(es), 'pt', clean_text(pt), 'fr', clean_text(fr)
)), '{}');

-- Holds no rows. Copying into it converts each line, so an error names the line of the file.
CREATE VIEW recommendation_row_import (
    recommendation_id, "order", season, fert_type, product_id, rate, unit,
    application_count, start_month, end_month, spray_volume_l_per_ha, is_conditional,
    timing_en, timing_es, timing_pt, timing_fr, note_en, note_es, note_pt, note_fr
) AS SELECT '', '', '', '', '', '', '', '', '', '', '', '', '', '', '', '', '', '', '', '' WHERE false;

CREATE FUNCTION import_recommendation_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    cells jsonb := (
        SELECT jsonb_object_agg(key, lower(clean_text(value))) FROM jsonb_each_text(to_jsonb(NEW))
        WHERE clean_text(value) IS NOT NULL
    );
    imported recommendation_row;
BEGIN
    IF cells IS NULL THEN
        RETURN NULL;
    END IF;
    -- The header is read as a line, because COPY's HEADER MATCH rejects a byte order mark.
    IF EXISTS (SELECT FROM jsonb_each_text(cells) WHERE key = translate(value, ' ', '_')) THEN
        PERFORM raise_violation('header_must_match_the_copied_columns', (
            SELECT format('The header has %L where %L is expected.', value, key)
            FROM jsonb_each_text(cells) WHERE key <> translate(value, ' ', '_') LIMIT 1));
        RETURN NULL;
    END IF;

    INSERT INTO recommendation_row (
        recommendation_id, "order", season, fert_type, product_id, rate, unit, application_count,
        start_month, end_month, spray_volume_l_per_ha, is_conditional, timing, note
    ) VALUES (
        cells ->> 'recommendation_id', coalesce(parse_integer(NEW."order"), 1), cells ->> 'season',
        cells ->> 'fert_type', cells ->> 'product_id', parse_number(NEW.rate),
        translate(cells ->> 'unit', 'l ', 'L'), coalesce(parse_integer(NEW.application_count), 1),
        parse_integer(NEW.start_month), parse_integer(NEW.end_month),
        parse_number(NEW.spray_volume_l_per_ha), coalesce(parse_boolean(NEW.is_conditional), false),
        build_language_map(NEW.timing_en, NEW.timing_es, NEW.timing_pt, NEW.timing_fr),
        build_language_map(NEW.note_en, NEW.note_es, NEW.note_pt, NEW.note_fr)
    ) RETURNING * INTO imported;

    -- Loading a file twice would double the quantities that growers are told to apply.
    PERFORM raise_violation('recommendation_row_is_already_loaded', (
        SELECT format('Recommendation %s already has a %s row for %s with order %s.',
                      recommendation_id, season, product_id, "order")
        FROM recommendation_row
        WHERE id <> imported.id AND (recommendation_id, season, product_id, "order")
            = (imported.recommendation_id, imported.season, imported.product_id, imported."order")
        LIMIT 1));
    RETURN NEW;
END $$;

CREATE TRIGGER import_recommendation_row INSTEAD OF INSERT ON recommendation_row_import
FOR EACH ROW EXECUTE FUNCTION import_recommendation_row();
