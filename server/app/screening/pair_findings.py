"""Compares medicines with each other: interactions and duplicated substances."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from itertools import combinations, product
from typing import Any, NamedTuple
from uuid import UUID

from app.catalog.enums import Severity
from app.profiles.kinds import ProfileSection
from app.screening.inputs import Rule, Substance
from app.screening.medicines import ResolvedMedicine, have_overlapping_periods
from app.screening.schemas import Color, Finding, FindingKind, InteractionDetails
from app.screening.wording import (
    DUPLICATE_DETAIL,
    Audience,
    Text,
    describe_duplicate,
    describe_interaction,
)

SEVERITY_RANKS = {severity: rank for rank, severity in enumerate(Severity)}
COLOR_BY_SEVERITY = {
    Severity.MINOR: Color.GREEN,
    Severity.MODERATE: Color.ORANGE,
    Severity.MAJOR: Color.RED,
    Severity.CONTRAINDICATED: Color.RED,
}


class Ingredient(NamedTuple):
    medicine: ResolvedMedicine
    substance: Substance
    route: str


class Interaction(NamedTuple):
    first: Ingredient
    second: Ingredient
    rule: Rule


def find_pair_findings(
    medicines: list[ResolvedMedicine], rules: list[Rule], today: date, audience: Audience
) -> Iterator[Finding]:
    """Yield one finding per medicine pair and substance pair. Subjects lead `medicines`."""
    ingredients = [
        Ingredient(medicine, substance, medicine.product.route)
        for medicine in medicines
        if medicine.product
        for substance in medicine.substances
    ]
    yield from _find_duplicates(ingredients, today)
    yield from _find_interactions(ingredients, rules, today, audience)


def _find_duplicates(ingredients: list[Ingredient], today: date) -> Iterator[Finding]:
    for first, second in combinations(ingredients, 2):
        is_duplicate = first.substance.id == second.substance.id and _is_compared(first, second)
        # Without washout: changing from one strength to another is not a duplicate.
        if is_duplicate and have_overlapping_periods(first.medicine, 0, second.medicine, 0, today):
            yield _create_duplicate_finding(first, second)


def _find_interactions(
    ingredients: list[Ingredient], rules: list[Rule], today: date, audience: Audience
) -> Iterator[Finding]:
    # Two products with the same two substances match each substance pair in both directions.
    candidates_by_pair: dict[frozenset[UUID], list[Interaction]] = defaultdict(list)
    for interaction in _match_rules(ingredients, rules):
        first, second, _ = interaction
        if first.substance.id == second.substance.id or not _is_compared(first, second):
            continue
        if have_overlapping_periods(
            first.medicine,
            first.substance.washout_days,
            second.medicine,
            second.substance.washout_days,
            today,
        ):
            medicine_ids = [first.medicine.medicine.id, second.medicine.medicine.id]
            pair_key = frozenset([*medicine_ids, first.substance.id, second.substance.id])
            candidates_by_pair[pair_key].append(interaction)
    for candidates in candidates_by_pair.values():
        yield _create_interaction_finding(*max(candidates, key=_rank_interaction), audience)


def _is_compared(first: Ingredient, second: Ingredient) -> bool:
    return first.medicine.is_subject and first.medicine is not second.medicine


def _match_rules(ingredients: list[Ingredient], rules: list[Rule]) -> Iterator[Interaction]:
    """Yield each pair that a rule matches in either direction, in the order of `ingredients`."""
    indexes_by_code: dict[str, list[int]] = defaultdict(list)
    for index, ingredient in enumerate(ingredients):
        for code in [ingredient.substance.code, *ingredient.substance.class_codes]:
            indexes_by_code[code].append(index)

    for rule in rules:
        for index_a, index_b in product(indexes_by_code[rule.code_a], indexes_by_code[rule.code_b]):
            route_a, route_b = ingredients[index_a].route, ingredients[index_b].route
            if route_a in rule.routes_a and route_b in rule.routes_b:
                first_index, second_index = sorted([index_a, index_b])
                yield Interaction(ingredients[first_index], ingredients[second_index], rule)


def _rank_interaction(interaction: Interaction) -> tuple[int, int, UUID, str]:
    """Rank by severity; on a tie, prefer the rule that names substances rather than classes."""
    first, second, rule = interaction
    named_codes = {first.substance.code, second.substance.code} & {rule.code_a, rule.code_b}
    return SEVERITY_RANKS[rule.severity], len(named_codes), rule.id, first.substance.code


def _create_duplicate_finding(first: Ingredient, second: Ingredient) -> Finding:
    reason = describe_duplicate(first.medicine.name, second.medicine.name, first.substance)
    return Finding(
        **_describe_pair(first, second, reason),
        color=Color.ORANGE,
        kind=FindingKind.WARNING,
        detail_en=DUPLICATE_DETAIL.en,
        detail_ar=DUPLICATE_DETAIL.ar,
        rule_ref=f"duplicate:{first.substance.code}",
    )


def _create_interaction_finding(
    first: Ingredient, second: Ingredient, rule: Rule, audience: Audience
) -> Finding:
    is_professional = audience == Audience.PROFESSIONAL
    reason = describe_interaction(first.medicine.name, second.medicine.name)
    return Finding(
        **_describe_pair(first, second, reason),
        color=COLOR_BY_SEVERITY[rule.severity],
        kind=FindingKind.INTERACTION,
        interaction=InteractionDetails(
            severity=rule.severity,
            consequence_en=rule.consequence_en,
            consequence_ar=rule.consequence_ar,
            precaution_en=rule.precaution_en if is_professional else None,
            precaution_ar=rule.precaution_ar if is_professional else None,
            monitoring_en=rule.monitoring_en,
            monitoring_ar=rule.monitoring_ar,
        ),
        rule_ref=f"rule:{rule.id}",
        source=rule.source,
        is_reviewed=rule.reviewed_at is not None,
    )


def _describe_pair(first: Ingredient, second: Ingredient, reason: Text) -> dict[str, Any]:
    first_id, second_id = first.medicine.medicine.id, second.medicine.medicine.id
    return {
        "id": f"{first_id}/{second_id}/{first.substance.code}/{second.substance.code}",
        "subject_id": first_id,
        "other_subject_id": second_id,
        "reason_en": reason.en,
        "reason_ar": reason.ar,
        "medicines": [
            item.medicine.describe_involvement(item.substance) for item in (first, second)
        ],
        "section": None if second.medicine.is_subject else ProfileSection.MEDICATIONS,
    }
