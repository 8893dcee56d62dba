"""The text of the sample conversations and visit requests."""

from typing import NamedTuple

from terrafolia.visits.models import VisitStatus

GROWER, REPRESENTATIVE = False, True


class SampleMessage(NamedTuple):
    is_from_representative: bool
    age_hours: float
    text: str
    image_names: tuple[str, ...] = ()


# Keyed by the grower's email. Whatever follows a party's own last message is unread.
SAMPLE_THREADS = {
    "ana@example.com": [
        SampleMessage(GROWER, 51, "Hello Rui. Is it too early for nitrogen on the olives?"),
        SampleMessage(
            REPRESENTATIVE, 50, "A little. Wait for the end of February, just before some rain."
        ),
        SampleMessage(
            GROWER,
            2,
            "The lower leaves in the south block looked like this last summer.",
            ("grapevine-mg-deficiency-early", "grapevine-mg-deficiency-advanced"),
        ),
        SampleMessage(REPRESENTATIVE, 1.8, "Looks like magnesium. Do you have a leaf analysis?"),
    ],
    "joao@example.com": [
        SampleMessage(
            GROWER,
            0.7,
            "Bom dia. As pontas das folhas estão a secar no olival de sequeiro.",
            ("olive-k-deficiency-advanced",),
        ),
        SampleMessage(GROWER, 0.6, "Pode ser falta de potássio?"),
    ],
    "ines@example.com": [
        SampleMessage(GROWER, 29, "Quando devo colher as amostras de solo para o milho?"),
        SampleMessage(REPRESENTATIVE, 27, "Um mês antes da sementeira. Posso passar por aí."),
        SampleMessage(GROWER, 26, "Obrigada, já pedi a visita."),
    ],
    "manuel@example.com": [
        SampleMessage(GROWER, 124, "O adubo para o trigo chegou. Obrigado!"),
        SampleMessage(REPRESENTATIVE, 123, "Ótimo. Aplique no início do afilhamento."),
    ],
    "tomas@example.com": [
        SampleMessage(
            GROWER,
            22,
            "Los brotes nuevos salen amarillos en la parcela más caliza.",
            ("olive-fe-deficiency-advanced",),
        ),
        SampleMessage(REPRESENTATIVE, 20, "Parece clorosis férrica. ¿Tienes análisis de suelo?"),
    ],
    "marie@example.com": [
        SampleMessage(GROWER, 5, "Bonjour, avez-vous un conseiller près de chez moi ?"),
    ],
}

# The grower's email, days from today, status and note.
SAMPLE_VISITS = [
    ("ana@example.com", 6, VisitStatus.SCHEDULED, "The south block of the vineyard."),
    ("ana@example.com", -30, VisitStatus.DONE, "Soil sampling in the olive grove."),
    ("joao@example.com", 3, VisitStatus.OPEN, "De manhã, se possível."),
    ("ines@example.com", 10, VisitStatus.OPEN, "Amostras de solo antes do milho."),
    ("tomas@example.com", 8, VisitStatus.OPEN, "Revisar la parcela con clorosis."),
]
