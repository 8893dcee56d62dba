"""Catalogue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


# code, element, kilograms of element per kilogram of code, names in en, es, pt and fr
NUTRIENTS = [
    ("N", "N", 1, "Nitrogen", "Nitrógeno", "Azoto", "Azote"),
    ("P2O5", "P", 0.4364, "Phosphorus", "Fósforo", "Fósforo", "Phosphore"),
    ("K2O", "K", 0.8302, "Potassium", "Potasio", "Potássio", "Potassium"),
    ("CaO", "Ca", 0.7147, "Calcium", "Calcio", "Cálcio", "Calcium"),
    ("MgO", "Mg", 0.6030, "Magnesium", "Magnesio", "Magnésio", "Magnésium"),
    ("SO3", "S", 0.4005, "Sulphur", "Azufre", "Enxofre", "Soufre"),
    ("Fe", "Fe", 1, "Iron", "Hierro", "Ferro", "Fer"),
    ("Mn", "Mn", 1, "Manganese", "Manganeso", "Manganês", "Manganèse"),
    ("Zn", "Zn", 1, "Zinc", "Zinc", "Zinco", "Zinc"),
    ("Cu", "Cu", 1, "Copper", "Cobre", "Cobre", "Cuivre"),
    ("B", "B", 1, "Boron", "Boro", "Boro", "Bore"),
    ("Mo", "Mo", 1, "Molybdenum", "Molibdeno", "Molibdénio", "Molybdène"),
    ("Cl", "Cl", 1, "Chloride", "Cloruro", "Cloreto", "Chlorure"),
    ("Na", "Na", 1, "Sodium", "Sodio", "Sódio", "Sodium"),
    ("Al", "Al", 1, "Aluminium", "Aluminio", "Alumínio", "Aluminium"),
    ("salinity", "salinity", 1, "Salinity", "Salinidad", "Salinidade", "Salinité"),
]

REVISION_TABLES = [
    "nutrient",
    "crop",
    "crop_nutrient",
    "product",
    "product_nutrient",
    "product_crop",
    "recommendation",
    "recommendation_row",
    "disorder",
    "disorder_image",
    "similar_disorder",
    "analysis_type",
    "document",
]


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION has_text_list_values(map jsonb) RETURNS boolean IMMUTABLE STRICT
        RETURN CASE
            WHEN jsonb_typeof(map) <> 'object' THEN false
            WHEN jsonb_path_exists(map, 'strict $.* ? (@.type() != "array")') THEN false
            ELSE NOT jsonb_path_exists(map, 'strict $.*[*] ? (@.type() != "string")')
        END;

        CREATE FUNCTION has_duplicates(items text[]) RETURNS boolean IMMUTABLE STRICT
        RETURN (SELECT count(item) <> count(DISTINCT item) FROM unnest(items) AS item);
    """)
    create_tables()
    insert_nutrients()
    create_revision_triggers()
    create_updated_at_triggers()
    create_document_owner_triggers()


def insert_nutrients() -> None:
    columns = [sa.column(name) for name in ("code", "element", "element_factor", "position")]
    op.bulk_insert(
        sa.table("nutrient", *columns, sa.column("name", postgresql.JSONB())),
        [
            {
                "code": code,
                "element": element,
                "element_factor": element_factor,
                "position": position,
                "name": dict(zip(("en", "es", "pt", "fr"), names, strict=True)),
            }
            for position, (code, element, element_factor, *names) in enumerate(NUTRIENTS, start=1)
        ],
    )


def create_revision_triggers() -> None:
    """The revision is a transaction id, so a recreated database never repeats one.

    The triggers run BEFORE the statement: the row lock makes editors' transactions take turns,
    which keeps the rules that span tables free of races.
    """
    op.execute("""
        INSERT INTO catalogue_revision VALUES (pg_current_xact_id()::text::bigint);

        CREATE FUNCTION advance_catalogue_revision() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        DECLARE transaction_id bigint := pg_current_xact_id()::text::bigint;
        BEGIN
            UPDATE catalogue_revision SET revision = transaction_id
            WHERE revision <> transaction_id;
            RETURN NEW;
        END $$;

        CREATE TRIGGER advance_revision
        BEFORE INSERT OR UPDATE OF id, name, polygon OR DELETE OR TRUNCATE ON region
        EXECUTE FUNCTION advance_catalogue_revision();

        -- Per row, because deleting any account runs an UPDATE of rep_id, usually on no rows.
        CREATE TRIGGER advance_revision_for_representative BEFORE UPDATE OF rep_id ON region
        FOR EACH ROW EXECUTE FUNCTION advance_catalogue_revision();
    """)
    for table in REVISION_TABLES:
        op.execute(f"""
            CREATE TRIGGER advance_revision
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}
            EXECUTE FUNCTION advance_catalogue_revision()
        """)


def create_updated_at_triggers() -> None:
    op.execute("""
        CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF NEW.updated_at = OLD.updated_at THEN NEW.updated_at := now(); END IF;
            RETURN NEW;
        END $$;

        -- The argument is the parent table; the child's foreign key is named <parent>_id.
        CREATE FUNCTION set_parent_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE key_column text := TG_ARGV[0] || '_id';
        BEGIN
            EXECUTE 'UPDATE ' || quote_ident(TG_ARGV[0])
                || ' SET updated_at = now() WHERE id IN ($1, $2) AND updated_at <> now()'
            USING to_jsonb(OLD) ->> key_column, to_jsonb(NEW) ->> key_column;
            RETURN NULL;
        END $$;
    """)
    for table in ("product", "recommendation"):
        op.execute(f"""
            CREATE TRIGGER set_updated_at BEFORE UPDATE ON {table}
            FOR EACH ROW EXECUTE FUNCTION set_updated_at()
        """)
    for table, parent_table in (
        ("product_nutrient", "product"),
        ("product_crop", "product"),
        ("recommendation_row", "recommendation"),
    ):
        op.execute(f"""
            CREATE TRIGGER set_parent_updated_at AFTER INSERT OR UPDATE OR DELETE ON {table}
            FOR EACH ROW EXECUTE FUNCTION set_parent_updated_at('{parent_table}')
        """)


def create_document_owner_triggers() -> None:
    op.execute("""
        CREATE FUNCTION rename_document_owner() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE document SET owner_id = NEW.id
            WHERE owner_type = TG_ARGV[0] AND owner_id = OLD.id;
            RETURN NULL;
        END $$;

        CREATE TRIGGER rename_document_owner AFTER UPDATE OF id ON product
        FOR EACH ROW WHEN (OLD.id <> NEW.id) EXECUTE FUNCTION rename_document_owner('product');

        CREATE TRIGGER rename_document_owner AFTER UPDATE OF id ON analysis_type
        FOR EACH ROW WHEN (OLD.id <> NEW.id) EXECUTE FUNCTION rename_document_owner('analysis');
    """)


def create_tables() -> None:
    op.create_table(
        "catalogue_revision",
        sa.Column("revision", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("revision"),
    )
    op.create_table(
        "nutrient",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("element", sa.String(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("element_factor", sa.Float(), server_default="1", nullable=False),
        sa.Column("position", sa.Integer(), server_default="100", nullable=False),
        sa.CheckConstraint(
            "code ~ '^[A-Za-z][A-Za-z0-9]*$' AND element ~ '^[A-Za-z]+$'",
            name="nutrient_code_and_element_must_be_chemical_symbols",
        ),
        sa.CheckConstraint(
            "element_factor BETWEEN 0.01 AND 1",
            name="nutrient_element_factor_must_be_0.01_to_1",
        ),
        sa.CheckConstraint("has_english(name)", name="nutrient_name_needs_english"),
        sa.CheckConstraint("has_known_languages(name)", name="nutrient_name_has_unknown_language"),
        sa.CheckConstraint("has_text_values(name)", name="nutrient_name_must_map_to_text"),
        sa.PrimaryKeyConstraint("code"),
        sa.UniqueConstraint("element", name="nutrient_element_already_has_a_form"),
    )
    op.create_table(
        "crop",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("image_url", sa.String(), nullable=True),
        sa.Column("tint_colour", sa.String(), nullable=True),
        sa.Column(
            "extraction_basis",
            sa.Enum(
                "removal",
                "uptake",
                name="crop_extraction_basis_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("yield_name", postgresql.JSONB(), nullable=True),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="crop_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "tint_colour ~ '^#[0-9A-Fa-f]{6}$'", name="crop_tint_colour_must_be_six_digit_hex"
        ),
        sa.CheckConstraint("has_english(name)", name="crop_name_needs_english"),
        sa.CheckConstraint("has_english(yield_name)", name="crop_yield_name_needs_english"),
        sa.CheckConstraint("has_known_languages(name)", name="crop_name_has_unknown_language"),
        sa.CheckConstraint(
            "has_known_languages(yield_name)", name="crop_yield_name_has_unknown_language"
        ),
        sa.CheckConstraint("has_text_values(name)", name="crop_name_must_map_to_text"),
        sa.CheckConstraint("has_text_values(yield_name)", name="crop_yield_name_must_map_to_text"),
        sa.CheckConstraint("is_link(image_url)", name="crop_image_url_must_be_http_or_stored_file"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "crop_nutrient",
        sa.Column("crop_id", sa.Text(), nullable=False),
        sa.Column("nutrient", sa.Text(), nullable=False),
        sa.Column("role", postgresql.JSONB(), nullable=False),
        sa.Column("extraction_kg_per_t", sa.Float(), nullable=True),
        sa.CheckConstraint("nutrient <> 'salinity'", name="crop_nutrient_cannot_be_salinity"),
        sa.CheckConstraint(
            "extraction_kg_per_t BETWEEN 0.0001 AND 1000",
            name="crop_nutrient_extraction_kg_per_t_must_be_0.0001_to_1000",
        ),
        sa.CheckConstraint("has_english(role)", name="crop_nutrient_role_needs_english"),
        sa.CheckConstraint(
            "has_known_languages(role)", name="crop_nutrient_role_has_unknown_language"
        ),
        sa.CheckConstraint("has_text_values(role)", name="crop_nutrient_role_must_map_to_text"),
        sa.ForeignKeyConstraint(
            ["crop_id"],
            ["crop.id"],
            name="crop_nutrient_crop_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["nutrient"],
            ["nutrient.code"],
            name="crop_nutrient_must_be_a_known_nutrient_code",
            onupdate="CASCADE",
        ),
        sa.PrimaryKeyConstraint("crop_id", "nutrient"),
    )
    op.create_index(op.f("ix_crop_nutrient_crop_id"), "crop_nutrient", ["crop_id"], unique=False)
    op.create_index(op.f("ix_crop_nutrient_nutrient"), "crop_nutrient", ["nutrient"], unique=False)
    op.create_table(
        "product",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("line", sa.String(), nullable=False),
        sa.Column(
            "application_method",
            sa.Enum(
                "soil",
                "foliar",
                "fertigation",
                "seed",
                name="product_application_method_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("characteristics", postgresql.JSONB(), nullable=False),
        sa.Column("advantages", postgresql.JSONB(), nullable=False),
        sa.Column(
            "physical_form",
            sa.Enum(
                "solid",
                "liquid",
                name="product_physical_form_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("density_kg_per_l", sa.Float(), nullable=True),
        sa.Column("pack_size", sa.Float(), nullable=True),
        sa.Column(
            "pack_unit",
            sa.Enum(
                "kg",
                "L",
                name="product_pack_unit_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("image_url", sa.String(), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "NOT (physical_form = 'solid' AND pack_unit = 'L')",
            name="product_pack_unit_cannot_be_litres_for_a_solid",
        ),
        sa.CheckConstraint("advantages ? 'en'", name="product_advantages_needs_english"),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="product_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint("name ~ '\\S'", name="product_name_must_not_be_blank"),
        sa.CheckConstraint(
            "updated_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="product_updated_at_is_out_of_range",
        ),
        sa.CheckConstraint(
            "(pack_size IS NULL) = (pack_unit IS NULL)",
            name="product_pack_size_and_pack_unit_must_be_set_together",
        ),
        sa.CheckConstraint(
            "density_kg_per_l BETWEEN 0.1 AND 3",
            name="product_density_kg_per_l_must_be_0.1_to_3",
        ),
        sa.CheckConstraint(
            "has_english(characteristics)", name="product_characteristics_needs_english"
        ),
        sa.CheckConstraint(
            "has_known_languages(advantages)", name="product_advantages_has_unknown_language"
        ),
        sa.CheckConstraint(
            "has_known_languages(characteristics)",
            name="product_characteristics_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_text_list_values(advantages)", name="product_advantages_must_map_to_lists_of_text"
        ),
        sa.CheckConstraint(
            "has_text_values(characteristics)", name="product_characteristics_must_map_to_text"
        ),
        sa.CheckConstraint(
            "is_link(image_url)", name="product_image_url_must_be_http_or_stored_file"
        ),
        sa.CheckConstraint(
            "pack_size BETWEEN 0.001 AND 100000",
            name="product_pack_size_must_be_0.001_to_100000",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "product_nutrient",
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("nutrient", sa.Text(), nullable=False),
        sa.Column("percent", sa.Float(), nullable=False),
        sa.CheckConstraint("nutrient <> 'salinity'", name="product_nutrient_cannot_be_salinity"),
        sa.CheckConstraint(
            "percent BETWEEN 0.0001 AND 100",
            name="product_nutrient_percent_must_be_0.0001_to_100",
        ),
        sa.ForeignKeyConstraint(
            ["nutrient"],
            ["nutrient.code"],
            name="product_nutrient_must_be_a_known_nutrient_code",
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name="product_nutrient_product_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "nutrient"),
    )
    op.create_index(
        op.f("ix_product_nutrient_nutrient"), "product_nutrient", ["nutrient"], unique=False
    )
    op.create_index(
        op.f("ix_product_nutrient_product_id"), "product_nutrient", ["product_id"], unique=False
    )
    op.create_table(
        "product_crop",
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("crop_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["crop_id"],
            ["crop.id"],
            name="product_crop_crop_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name="product_crop_product_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "crop_id"),
    )
    op.create_index(op.f("ix_product_crop_crop_id"), "product_crop", ["crop_id"], unique=False)
    op.create_index(
        op.f("ix_product_crop_product_id"), "product_crop", ["product_id"], unique=False
    )
    op.create_table(
        "recommendation",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("crop_id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "irrigation_mode",
            sa.Enum(
                "any",
                "rainfed",
                "irrigated",
                name="recommendation_irrigation_mode_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="any",
            nullable=False,
        ),
        sa.Column(
            "first_season",
            sa.Enum(
                "autumn",
                "winter",
                "spring",
                "summer",
                name="recommendation_first_season_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="autumn",
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="recommendation_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "updated_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="recommendation_updated_at_is_out_of_range",
        ),
        sa.ForeignKeyConstraint(
            ["crop_id"],
            ["crop.id"],
            name="recommendation_crop_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["region.id"],
            name="recommendation_region_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "region_id",
            "crop_id",
            "irrigation_mode",
            name="recommendation_exists_for_this_region_crop_and_irrigation_mode",
        ),
    )
    op.create_index(op.f("ix_recommendation_crop_id"), "recommendation", ["crop_id"], unique=False)
    op.create_index(
        op.f("ix_recommendation_region_id"), "recommendation", ["region_id"], unique=False
    )
    op.create_table(
        "recommendation_row",
        sa.Column("id", sa.Integer(), sa.Identity(always=True), nullable=False),
        sa.Column("recommendation_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "season",
            sa.Enum(
                "autumn",
                "winter",
                "spring",
                "summer",
                name="recommendation_row_season_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fert_type",
            sa.Enum(
                "base",
                "topdress",
                "foliar",
                "fertigation",
                name="recommendation_row_fert_type_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("rate", sa.Float(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "kg/ha",
                "L/ha",
                "g/hL",
                name="recommendation_row_unit_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", postgresql.JSONB(), nullable=True),
        sa.Column("timing", postgresql.JSONB(), nullable=True),
        sa.Column("start_month", sa.Integer(), nullable=True),
        sa.Column("end_month", sa.Integer(), nullable=True),
        sa.Column("application_count", sa.Integer(), server_default="1", nullable=False),
        sa.Column("is_conditional", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("spray_volume_l_per_ha", sa.Float(), nullable=True),
        sa.CheckConstraint(
            "(start_month IS NULL) = (end_month IS NULL)",
            name="recommendation_row_months_must_be_set_together",
        ),
        sa.CheckConstraint(
            "application_count BETWEEN 1 AND 365",
            name="recommendation_row_application_count_must_be_1_to_365",
        ),
        sa.CheckConstraint("has_english(note)", name="recommendation_row_note_needs_english"),
        sa.CheckConstraint("has_english(timing)", name="recommendation_row_timing_needs_english"),
        sa.CheckConstraint(
            "has_known_languages(note)", name="recommendation_row_note_has_unknown_language"
        ),
        sa.CheckConstraint(
            "has_known_languages(timing)", name="recommendation_row_timing_has_unknown_language"
        ),
        sa.CheckConstraint(
            "has_text_values(note)", name="recommendation_row_note_must_map_to_text"
        ),
        sa.CheckConstraint(
            "has_text_values(timing)", name="recommendation_row_timing_must_map_to_text"
        ),
        sa.CheckConstraint(
            "rate BETWEEN 0.001 AND 100000",
            name="recommendation_row_rate_must_be_0.001_to_100000",
        ),
        sa.CheckConstraint(
            "spray_volume_l_per_ha BETWEEN 1 AND 10000",
            name="recommendation_row_spray_volume_l_per_ha_must_be_1_to_10000",
        ),
        sa.CheckConstraint(
            "start_month BETWEEN 1 AND 12 AND end_month BETWEEN 1 AND 12",
            name="recommendation_row_months_must_be_1_to_12",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name="product_used_by_a_recommendation_must_exist",
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recommendation_id"],
            ["recommendation.id"],
            name="recommendation_row_recommendation_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_recommendation_row_product_id"), "recommendation_row", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_recommendation_row_recommendation_id"),
        "recommendation_row",
        ["recommendation_id"],
        unique=False,
    )
    op.create_table(
        "disorder",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("crop_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "deficiency",
                "toxicity",
                name="disorder_kind_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("nutrient", sa.Text(), nullable=False),
        sa.Column("organs", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("symptoms", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("corrective_product_id", sa.Text(), nullable=True),
        sa.Column("favouring_conditions", postgresql.JSONB(), nullable=True),
        sa.Column("diagnostic_check", postgresql.JSONB(), nullable=True),
        sa.Column("disease_warning", postgresql.JSONB(), nullable=True),
        sa.Column("management_advice", postgresql.JSONB(), nullable=True),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="disorder_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "organs <@ '{old_leaf,young_leaf,fruit,root}'", name="disorder_organs_has_unknown_value"
        ),
        sa.CheckConstraint(
            "symptoms <@ '{yellowing,necrosis,spots,curling,reddening,deformation}'",
            name="disorder_symptoms_has_unknown_value",
        ),
        sa.CheckConstraint("NOT has_duplicates(organs)", name="disorder_organs_has_duplicates"),
        sa.CheckConstraint("NOT has_duplicates(symptoms)", name="disorder_symptoms_has_duplicates"),
        sa.CheckConstraint("array_ndims(organs) = 1", name="disorder_organs_must_be_a_flat_list"),
        sa.CheckConstraint(
            "array_ndims(symptoms) = 1", name="disorder_symptoms_must_be_a_flat_list"
        ),
        sa.CheckConstraint("cardinality(organs) > 0", name="disorder_needs_at_least_one_organ"),
        sa.CheckConstraint("has_english(description)", name="disorder_description_needs_english"),
        sa.CheckConstraint(
            "has_english(diagnostic_check)", name="disorder_diagnostic_check_needs_english"
        ),
        sa.CheckConstraint(
            "has_english(disease_warning)", name="disorder_disease_warning_needs_english"
        ),
        sa.CheckConstraint(
            "has_english(favouring_conditions)", name="disorder_favouring_conditions_needs_english"
        ),
        sa.CheckConstraint(
            "has_english(management_advice)", name="disorder_management_advice_needs_english"
        ),
        sa.CheckConstraint(
            "has_known_languages(description)", name="disorder_description_has_unknown_language"
        ),
        sa.CheckConstraint(
            "has_known_languages(diagnostic_check)",
            name="disorder_diagnostic_check_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_known_languages(disease_warning)",
            name="disorder_disease_warning_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_known_languages(favouring_conditions)",
            name="disorder_favouring_conditions_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_known_languages(management_advice)",
            name="disorder_management_advice_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_text_values(description)", name="disorder_description_must_map_to_text"
        ),
        sa.CheckConstraint(
            "has_text_values(diagnostic_check)", name="disorder_diagnostic_check_must_map_to_text"
        ),
        sa.CheckConstraint(
            "has_text_values(disease_warning)", name="disorder_disease_warning_must_map_to_text"
        ),
        sa.CheckConstraint(
            "has_text_values(favouring_conditions)",
            name="disorder_favouring_conditions_must_map_to_text",
        ),
        sa.CheckConstraint(
            "has_text_values(management_advice)", name="disorder_management_advice_must_map_to_text"
        ),
        sa.ForeignKeyConstraint(
            ["corrective_product_id"],
            ["product.id"],
            name="disorder_corrective_product_must_exist",
            onupdate="CASCADE",
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["crop_id"],
            ["crop.id"],
            name="disorder_crop_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["nutrient"],
            ["nutrient.element"],
            name="disorder_nutrient_must_be_a_known_element",
            onupdate="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_disorder_corrective_product_id"),
        "disorder",
        ["corrective_product_id"],
        unique=False,
    )
    op.create_index(op.f("ix_disorder_crop_id"), "disorder", ["crop_id"], unique=False)
    op.create_index(op.f("ix_disorder_nutrient"), "disorder", ["nutrient"], unique=False)
    op.create_table(
        "disorder_image",
        sa.Column("id", sa.Integer(), sa.Identity(always=True), nullable=False),
        sa.Column("disorder_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), server_default="1", nullable=False),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("thumb_url", sa.String(), nullable=True),
        sa.Column("caption", postgresql.JSONB(), nullable=True),
        sa.Column("credit", sa.String(), nullable=True),
        sa.CheckConstraint("has_english(caption)", name="disorder_image_caption_needs_english"),
        sa.CheckConstraint(
            "has_known_languages(caption)", name="disorder_image_caption_has_unknown_language"
        ),
        sa.CheckConstraint(
            "has_text_values(caption)", name="disorder_image_caption_must_map_to_text"
        ),
        sa.CheckConstraint(
            "is_link(thumb_url)", name="disorder_image_thumb_url_must_be_http_or_stored_file"
        ),
        sa.CheckConstraint("is_link(url)", name="disorder_image_url_must_be_http_or_stored_file"),
        sa.ForeignKeyConstraint(
            ["disorder_id"],
            ["disorder.id"],
            name="disorder_image_disorder_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_disorder_image_disorder_id"), "disorder_image", ["disorder_id"], unique=False
    )
    op.create_table(
        "similar_disorder",
        sa.Column("disorder_id", sa.Text(), nullable=False),
        sa.Column("similar_disorder_id", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "disorder_id <> similar_disorder_id", name="disorder_cannot_be_similar_to_itself"
        ),
        sa.ForeignKeyConstraint(
            ["disorder_id"],
            ["disorder.id"],
            name="similar_disorder_source_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["similar_disorder_id"],
            ["disorder.id"],
            name="similar_disorder_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("disorder_id", "similar_disorder_id"),
    )
    op.create_index(
        op.f("ix_similar_disorder_disorder_id"), "similar_disorder", ["disorder_id"], unique=False
    )
    op.create_index(
        op.f("ix_similar_disorder_similar_disorder_id"),
        "similar_disorder",
        ["similar_disorder_id"],
        unique=False,
    )
    op.create_table(
        "analysis_type",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "soil",
                "plant",
                "water",
                name="analysis_type_kind_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="analysis_type_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "has_english(description)", name="analysis_type_description_needs_english"
        ),
        sa.CheckConstraint(
            "has_known_languages(description)",
            name="analysis_type_description_has_unknown_language",
        ),
        sa.CheckConstraint(
            "has_text_values(description)", name="analysis_type_description_must_map_to_text"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "document",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "composition",
                "use",
                "spec",
                "safety",
                "method",
                "collection",
                "sampleForm",
                "membership",
                "clientForm",
                name="document_kind_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_url", sa.String(), nullable=False),
        sa.Column("size_kb", sa.Integer(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum(
                "product",
                "analysis",
                name="document_owner_type_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column(
            "product_id",
            sa.Text(),
            sa.Computed("CASE WHEN owner_type = 'product' THEN owner_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "analysis_type_id",
            sa.Text(),
            sa.Computed("CASE WHEN owner_type = 'analysis' THEN owner_id END", persisted=True),
            nullable=True,
        ),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="document_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint("has_english(title)", name="document_title_needs_english"),
        sa.CheckConstraint(
            "has_known_languages(title)", name="document_title_has_unknown_language"
        ),
        sa.CheckConstraint("has_text_values(title)", name="document_title_must_map_to_text"),
        sa.CheckConstraint(
            "is_link(file_url)", name="document_file_url_must_be_http_or_stored_file"
        ),
        sa.CheckConstraint(
            "size_kb BETWEEN 1 AND 1000000",
            name="document_size_kb_must_be_1_to_1000000",
        ),
        sa.ForeignKeyConstraint(
            ["analysis_type_id"],
            ["analysis_type.id"],
            name="document_owner_analysis_type_must_exist",
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name="document_owner_product_must_exist",
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_document_analysis_type_id"), "document", ["analysis_type_id"], unique=False
    )
    op.create_index(op.f("ix_document_product_id"), "document", ["product_id"], unique=False)
