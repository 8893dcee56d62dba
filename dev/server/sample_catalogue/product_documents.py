"""The sections of a product's four PDFs, derived from the catalogue."""

from dev.server.sample_catalogue.catalogue_content import ProductContent
from dev.server.sample_catalogue.publication_content import Section
from dev.server.sample_catalogue.reader import SampleCatalogue
from terrafolia.catalogue.enums import DocumentKind, IrrigationMode, PackUnit
from terrafolia.core.languages import Language

IRRIGATION_SUFFIXES = {
    IrrigationMode.ANY: "",
    IrrigationMode.RAINFED: ", rainfed",
    IrrigationMode.IRRIGATED: ", irrigated",
}


def build_product_documents(
    product: ProductContent, catalogue: SampleCatalogue
) -> dict[DocumentKind, list[Section]]:
    return {
        DocumentKind.COMPOSITION: build_composition_sections(product),
        DocumentKind.USE: build_use_sections(product, catalogue),
        DocumentKind.SPEC: build_specification_sections(product),
        DocumentKind.SAFETY: build_safety_sections(product, catalogue.documents.safety_sections),
    }


def format_pack(product: ProductContent) -> str:
    return f"{product.pack_size:g} {product.pack_unit}"


def format_composition(product: ProductContent) -> str:
    return ", ".join(f"{code} {percent:g}%" for code, percent in product.composition.items())


def build_composition_sections(product: ProductContent) -> list[Section]:
    density = product.density_kg_per_l
    pack_weight_kg = product.pack_size
    if density and product.pack_unit is PackUnit.LITRE:
        pack_weight_kg *= density
    table = [["Nutrient", "By weight", f"In a {format_pack(product)} pack"]] + [
        [code, f"{percent:g}%", f"{pack_weight_kg * percent / 100:.2f} kg"]
        for code, percent in product.composition.items()
    ]
    basis = f"One litre weighs {density:g} kg." if density else "The product is a solid."
    return [
        Section(heading="Declared nutrients", table=table),
        Section(heading="Percent by weight", bars=product.composition),
        Section(
            heading="Reading the label",
            text=f"{basis} Phosphorus, potassium, calcium, magnesium and sulphur are declared as "
            "oxides (P2O5, K2O, CaO, MgO, SO3). Other nutrients are declared as elements.",
        ),
    ]


def build_use_sections(product: ProductContent, catalogue: SampleCatalogue) -> list[Section]:
    crop_names = {crop.id: crop.name["en"] for crop in catalogue.crops}
    region_names = {region.id: region.name["en"] for region in catalogue.regions}
    rate_rows = sorted(
        [
            crop_names[recommendation.crop_id]
            + IRRIGATION_SUFFIXES[recommendation.irrigation_mode],
            region_names[region_id],
            row.timing["en"] + (", if needed" if row.is_conditional else ""),
            f"{row.application_count} × {row.rate:g} {row.unit}",
        ]
        for region_id, recommendations in catalogue.recommendations.items()
        for recommendation in recommendations
        for row in recommendation.rows
        if row.product_id == product.id
    )
    sections = [
        Section(
            heading="Suited crops",
            text=", ".join(crop_names[crop_id] for crop_id in product.crop_ids),
        ),
        Section(
            heading="How to apply", steps=catalogue.documents.directions[product.application_method]
        ),
    ]
    if rate_rows:
        sections.append(
            Section(
                heading="Example rates",
                text="Each rate is part of a recommendation. See the app for the whole season.",
                table=[["Crop", "Region", "Timing", "Applications"], *rate_rows],
            )
        )
    return sections


def build_specification_sections(product: ProductContent) -> list[Section]:
    table = [
        ["Property", "Value"],
        ["Product line", product.line],
        ["Application", product.application_method.capitalize()],
        ["Composition by weight", format_composition(product)],
        ["Pack", format_pack(product)],
    ]
    if product.density_kg_per_l:
        table.append(["Density", f"{product.density_kg_per_l:g} kg/L"])
    characteristics = [line.split(": ", 1) for line in product.characteristics["en"].splitlines()]
    return [
        Section(heading="Product", table=table),
        Section(heading="Technical characteristics", table=[table[0], *characteristics]),
        Section(heading="Agronomic advantages", steps=product.advantages[Language.EN]),
    ]


def build_safety_sections(product: ProductContent, templates: list[Section]) -> list[Section]:
    values = {
        "name": product.name,
        "physical_form": product.physical_form,
        "method": product.application_method,
        "composition": format_composition(product),
        "pack": format_pack(product),
        "characteristics": product.characteristics["en"],
    }
    return [
        Section(heading=template.heading, text=template.text.format_map(values))
        for template in templates
    ]
