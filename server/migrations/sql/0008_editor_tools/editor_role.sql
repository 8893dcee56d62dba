-- A role belongs to the whole cluster, so another database may have created it, or be creating it
-- in a transaction that is still open (unique_violation).
DO $$
BEGIN
    IF to_regrole('terrafolia_editor') IS NULL THEN
        CREATE ROLE terrafolia_editor NOLOGIN;
    END IF;
EXCEPTION
    WHEN duplicate_object OR unique_violation THEN NULL;
    WHEN insufficient_privilege THEN
        RAISE insufficient_privilege USING
            MESSAGE = 'role terrafolia_editor does not exist, and the current user cannot create it',
            HINT = 'As an administrator, run: CREATE ROLE terrafolia_editor NOLOGIN';
END $$;

GRANT SELECT, INSERT, UPDATE, DELETE ON
    region, nutrient, crop, crop_nutrient, product, product_nutrient, product_crop,
    recommendation, recommendation_row, disorder, disorder_image, similar_disorder,
    analysis_type, document, library_item, news_item, news_item_crop, news_item_product
TO terrafolia_editor;

GRANT SELECT, DELETE,
    INSERT (email, job_title, photo_url, is_default_inbox),
    UPDATE (job_title, photo_url, is_default_inbox)
ON representative TO terrafolia_editor;

GRANT INSERT ON recommendation_row_import TO terrafolia_editor;
GRANT SELECT ON incomplete_content TO terrafolia_editor;
