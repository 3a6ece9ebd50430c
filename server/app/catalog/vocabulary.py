from sqlmodel import Session, col, func, or_, select

from app.catalog.models import Substance, VocabularyTerm
from app.catalog.schemas import VocabularyItem
from app.profiles.kinds import ALLERGY_KINDS


def load_vocabulary(session: Session) -> list[VocabularyItem]:
    """Return everything that a profile entry can be coded as, in order of code."""
    terms = select(VocabularyTerm).where(
        col(VocabularyTerm.retired_at).is_(None), func.cardinality(VocabularyTerm.kinds) > 0
    )
    # An allergy to a substance with neither content nor classes cannot be screened.
    substances = select(Substance).where(
        col(Substance.retired_at).is_(None),
        or_(
            func.cardinality(Substance.assessed_administration_routes) > 0,
            func.cardinality(Substance.class_codes) > 0,
        ),
    )
    items = [VocabularyItem.model_validate(term) for term in session.exec(terms)]
    items += [
        VocabularyItem(
            code=substance.code,
            kinds=sorted(ALLERGY_KINDS),
            quick_pick_kinds=[],
            name_en=substance.name_en,
            name_ar=substance.name_ar,
            synonyms=substance.aliases,
        )
        for substance in session.exec(substances)
    ]
    return sorted(items, key=lambda item: item.code)
