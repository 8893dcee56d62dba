-- Content that is legal, but leaves a gap in the app.

CREATE VIEW incomplete_content (table_name, record_id, problem, detail) AS
WITH translated_field (table_name, record_id, column_name, map) AS (
    SELECT 'region', id, 'name', name FROM region
    UNION ALL SELECT 'nutrient', code, 'name', name FROM nutrient
    UNION ALL SELECT 'crop', id, field.* FROM crop,
        LATERAL (VALUES ('name', name), ('yield_name', yield_name)) field
    UNION ALL SELECT 'crop_nutrient', crop_id || '/' || nutrient, 'role', role FROM crop_nutrient
    UNION ALL SELECT 'product', id, field.* FROM product,
        LATERAL (VALUES ('characteristics', characteristics), ('advantages', advantages)) field
    UNION ALL SELECT 'recommendation_row', id::text, field.* FROM recommendation_row,
        LATERAL (VALUES ('timing', timing), ('note', note)) field
    UNION ALL SELECT 'disorder', id, field.* FROM disorder, LATERAL (VALUES
        ('description', description), ('favouring_conditions', favouring_conditions),
        ('diagnostic_check', diagnostic_check), ('disease_warning', disease_warning),
        ('management_advice', management_advice)) field
    UNION ALL SELECT 'disorder_image', id::text, 'caption', caption FROM disorder_image
    UNION ALL SELECT 'analysis_type', id, 'description', description FROM analysis_type
    UNION ALL SELECT 'document', id, 'title', title FROM document
    UNION ALL SELECT 'library_item', id, 'title', title FROM library_item
    UNION ALL SELECT 'news_item', id, field.* FROM news_item,
        LATERAL (VALUES ('title', title), ('body', body)) field
)
SELECT table_name, record_id, 'missing_translation',
    column_name || ': ' || string_agg(language, ', ' ORDER BY language)
FROM translated_field, unnest(ARRAY['es', 'pt', 'fr']) language
WHERE map -> 'en' <> '[]' AND coalesce(btrim(map ->> language), '') IN ('', '[]')
GROUP BY table_name, record_id, column_name

UNION ALL SELECT 'product', id, 'liquid_without_density', NULL FROM product
WHERE density_kg_per_l IS NULL AND (physical_form = 'liquid' OR pack_unit = 'L'
    OR id IN (SELECT product_id FROM recommendation_row WHERE unit = 'L/ha'))

UNION ALL SELECT 'product', id, 'product_without_composition', NULL FROM product
WHERE NOT EXISTS (SELECT FROM product_nutrient WHERE product_id = product.id)

UNION ALL SELECT 'product', id, 'product_without_safety_sheet', NULL FROM product
WHERE NOT EXISTS (SELECT FROM document WHERE product_id = product.id AND kind = 'safety')

UNION ALL SELECT 'recommendation', id, 'recommendation_without_rows', NULL FROM recommendation
WHERE NOT EXISTS (SELECT FROM recommendation_row WHERE recommendation_id = recommendation.id)

UNION ALL SELECT 'recommendation_row', id::text, 'concentration_without_spray_volume', recommendation_id
FROM recommendation_row WHERE unit = 'g/hL' AND spray_volume_l_per_ha IS NULL

UNION ALL SELECT 'disorder', id, kind || '_without_images', NULL FROM disorder
WHERE NOT EXISTS (SELECT FROM disorder_image WHERE disorder_id = disorder.id)

UNION ALL SELECT 'disorder', id, 'deficiency_without_corrective_product', NULL FROM disorder
WHERE kind = 'deficiency' AND corrective_product_id IS NULL

UNION ALL SELECT 'disorder', id, 'toxicity_without_management_advice', NULL FROM disorder
WHERE kind = 'toxicity' AND management_advice IS NULL

UNION ALL SELECT 'region', id, 'region_without_representative', NULL FROM region
WHERE rep_id IS NULL

UNION ALL SELECT 'representative', NULL, 'no_default_inbox', NULL
WHERE NOT EXISTS (SELECT FROM representative WHERE is_default_inbox);
