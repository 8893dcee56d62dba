-- Rules that span rows or tables. Each has a trigger on every table that can break it, and checks
-- the state at the end of the statement. The catalogue revision's row lock serialises the checks.

-- Fails like a CHECK named constraint_name, unless detail is NULL.
CREATE FUNCTION raise_violation(constraint_name text, detail text) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
    RAISE check_violation USING
        MESSAGE = format('statement violates constraint "%s"', constraint_name),
        DETAIL = detail,
        CONSTRAINT = constraint_name;
END $$;

CREATE FUNCTION check_rate_units() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM raise_violation('rate_unit_cannot_be_litres_for_a_solid', (
        SELECT format('Recommendation %s has an L/ha rate for the solid product %s.',
                      recommendation_id, product_id)
        FROM recommendation_row JOIN product ON product.id = product_id
        WHERE unit = 'L/ha' AND physical_form = 'solid' LIMIT 1));
    RETURN NULL;
END $$;

CREATE TRIGGER check_rate_units AFTER INSERT OR UPDATE OF unit, product_id ON recommendation_row
EXECUTE FUNCTION check_rate_units();
CREATE TRIGGER check_rate_units AFTER UPDATE OF physical_form ON product
EXECUTE FUNCTION check_rate_units();

CREATE FUNCTION check_irrigation_modes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM raise_violation('irrigation_mode_any_cannot_be_beside_rainfed_or_irrigated', (
        SELECT format('Crop %s in region %s has the recommendations %s.',
                      crop_id, region_id, string_agg(id, ', '))
        FROM recommendation GROUP BY crop_id, region_id
        HAVING count(*) > 1 AND bool_or(irrigation_mode = 'any') LIMIT 1));
    RETURN NULL;
END $$;

CREATE TRIGGER check_irrigation_modes
AFTER INSERT OR UPDATE OF irrigation_mode, crop_id, region_id ON recommendation
EXECUTE FUNCTION check_irrigation_modes();

CREATE FUNCTION check_toxicity_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM raise_violation('toxicity_product_cannot_contain_the_nutrient_in_excess', (
        SELECT format('Toxicity %s links product %s, which contains %s.', disorder.id, product_id, code)
        FROM disorder
        JOIN nutrient ON element = disorder.nutrient
        JOIN product_nutrient ON product_id = corrective_product_id AND product_nutrient.nutrient = code
        WHERE kind = 'toxicity' LIMIT 1));
    RETURN NULL;
END $$;

CREATE TRIGGER check_toxicity_products
AFTER INSERT OR UPDATE OF kind, nutrient, corrective_product_id ON disorder
EXECUTE FUNCTION check_toxicity_products();
CREATE TRIGGER check_toxicity_products
AFTER INSERT OR UPDATE OF product_id, nutrient ON product_nutrient
EXECUTE FUNCTION check_toxicity_products();

CREATE FUNCTION check_similar_disorders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM raise_violation('similar_disorders_must_be_of_the_same_crop', (
        SELECT format('Disorder %s is of %s, but %s is of %s.',
                      source.id, source.crop_id, target.id, target.crop_id)
        FROM similar_disorder
        JOIN disorder source ON source.id = disorder_id
        JOIN disorder target ON target.id = similar_disorder_id
        WHERE source.crop_id <> target.crop_id LIMIT 1));
    RETURN NULL;
END $$;

CREATE TRIGGER check_similar_disorders AFTER INSERT OR UPDATE ON similar_disorder
EXECUTE FUNCTION check_similar_disorders();
CREATE TRIGGER check_similar_disorders AFTER UPDATE OF crop_id ON disorder
EXECUTE FUNCTION check_similar_disorders();

-- SECURITY DEFINER: editors cannot read user_account.
CREATE FUNCTION check_region_representatives() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM raise_violation('region_rep_id_must_be_a_representative', (
        SELECT format('The account in rep_id of region %s would not be a representative.', region.id)
        FROM region JOIN user_account ON user_account.id = rep_id
        WHERE role <> 'rep' LIMIT 1));
    RETURN NULL;
END $$;

CREATE TRIGGER check_region_representatives AFTER INSERT OR UPDATE OF rep_id ON region
EXECUTE FUNCTION check_region_representatives();
CREATE TRIGGER check_region_representatives AFTER UPDATE OF role ON user_account
EXECUTE FUNCTION check_region_representatives();
CREATE TRIGGER advance_revision BEFORE UPDATE OF role ON user_account
EXECUTE FUNCTION advance_catalogue_revision();
