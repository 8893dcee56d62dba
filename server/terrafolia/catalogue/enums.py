"""The closed value sets of the catalogue."""

from enum import StrEnum


class ApplicationMethod(StrEnum):
    SOIL = "soil"
    FOLIAR = "foliar"
    FERTIGATION = "fertigation"
    SEED = "seed"


class PhysicalForm(StrEnum):
    SOLID = "solid"
    LIQUID = "liquid"


class PackUnit(StrEnum):
    KILOGRAM = "kg"
    LITRE = "L"


class ExtractionBasis(StrEnum):
    REMOVAL = "removal"
    UPTAKE = "uptake"


class Season(StrEnum):
    AUTUMN = "autumn"
    WINTER = "winter"
    SPRING = "spring"
    SUMMER = "summer"


class FertilisationType(StrEnum):
    BASE = "base"
    TOPDRESS = "topdress"
    FOLIAR = "foliar"
    FERTIGATION = "fertigation"


class RateUnit(StrEnum):
    KG_PER_HA = "kg/ha"
    L_PER_HA = "L/ha"
    G_PER_HL = "g/hL"


class IrrigationMode(StrEnum):
    ANY = "any"
    RAINFED = "rainfed"
    IRRIGATED = "irrigated"


class DisorderKind(StrEnum):
    DEFICIENCY = "deficiency"
    TOXICITY = "toxicity"


class Organ(StrEnum):
    OLD_LEAF = "old_leaf"
    YOUNG_LEAF = "young_leaf"
    FRUIT = "fruit"
    ROOT = "root"


class Symptom(StrEnum):
    YELLOWING = "yellowing"
    NECROSIS = "necrosis"
    SPOTS = "spots"
    CURLING = "curling"
    REDDENING = "reddening"
    DEFORMATION = "deformation"


class AnalysisKind(StrEnum):
    SOIL = "soil"
    PLANT = "plant"
    WATER = "water"


class DocumentKind(StrEnum):
    COMPOSITION = "composition"
    USE = "use"
    SPEC = "spec"
    SAFETY = "safety"
    METHOD = "method"
    COLLECTION = "collection"
    SAMPLE_FORM = "sampleForm"
    MEMBERSHIP = "membership"
    CLIENT_FORM = "clientForm"


class DocumentOwnerType(StrEnum):
    PRODUCT = "product"
    ANALYSIS = "analysis"
