from dataclasses import dataclass
from datetime import date, timedelta
from functools import cached_property

from app.screening.catalog_index import CatalogIndex
from app.screening.inputs import Medicine, Product, Section, Substance
from app.screening.schemas import InvolvedMedicine


@dataclass(frozen=True, eq=False)
class ResolvedMedicine:
    medicine: Medicine
    is_subject: bool
    name: str
    product: Product | None
    substances: list[Substance]
    unassessed_substances: list[Substance]
    sections: list[Section]

    @property
    def is_assessed(self) -> bool:
        return bool(self.substances) and not self.unassessed_substances

    @cached_property
    def sections_by_trigger(self) -> dict[str, list[Section]]:
        """The product's own sections, and those of its substances that cover its route."""
        sections_by_trigger: dict[str, list[Section]] = {}
        for section in self.sections:
            if section.product_id or (self.product and self.product.route in section.routes):
                for code in [*section.condition_codes, *section.risk_factor_tags]:
                    sections_by_trigger.setdefault(code, []).append(section)
        return sections_by_trigger

    @cached_property
    def washout_days(self) -> int:
        return max((substance.washout_days for substance in self.substances), default=0)

    def get_last_date(self, washout_days: int) -> date:
        end_date = self.medicine.end_date
        return date.max if end_date is None else end_date + timedelta(days=washout_days)

    def is_current(self, today: date) -> bool:
        return self.get_last_date(self.washout_days) >= today

    def describe_involvement(self, substance: Substance) -> InvolvedMedicine:
        return InvolvedMedicine(
            subject_id=self.medicine.id,
            name=self.name,
            substance_name_en=substance.name_en,
            substance_name_ar=substance.name_ar,
        )


def resolve_medicine(medicine: Medicine, is_subject: bool, index: CatalogIndex) -> ResolvedMedicine:
    if medicine.product_id is None:
        return ResolvedMedicine(medicine, is_subject, medicine.free_name or "", None, [], [], [])
    product = index.products_by_id[medicine.product_id]
    substances = [index.substances_by_id[substance_id] for substance_id in product.substance_ids]
    unassessed_substances = [
        substance
        for substance in substances
        if substance.retired_at or product.route not in substance.assessed_administration_routes
    ]
    owner_ids = [product.id, *product.substance_ids]
    sections = [section for owner_id in owner_ids for section in index.sections_by_owner[owner_id]]
    return ResolvedMedicine(
        medicine,
        is_subject,
        product.trade_name,
        product,
        substances,
        unassessed_substances,
        sections,
    )


def have_overlapping_periods(
    first: ResolvedMedicine,
    first_washout_days: int,
    second: ResolvedMedicine,
    second_washout_days: int,
    today: date,
) -> bool:
    """Return whether both medicines are in the body on one day, `today` or later."""
    first_shared_date = max(first.medicine.start_date, second.medicine.start_date, today)
    return first_shared_date <= min(
        first.get_last_date(first_washout_days), second.get_last_date(second_washout_days)
    )
