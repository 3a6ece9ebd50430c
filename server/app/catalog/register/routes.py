"""Maps a register's routes and forms. An ambiguous row gets the unassessed route `other`."""

import re

from app.catalog.enums import AdministrationRoute as Route
from app.catalog.enums import DoseForm
from app.catalog.register.rows import RegisterRow
from app.catalog.trade_names import list_dose_forms
from app.core.text import normalize_text

# Intrathecal, intravitreal and intra-articular injections are absent: injection content is not
# written for them.
ROUTE_BY_NAME = {route.value: route for route in Route} | {
    "intravenous": Route.INJECTION,
    "intravenous drip": Route.INJECTION,
    "intravenous not otherwise specified": Route.INJECTION,
    "intramuscular": Route.INJECTION,
    "subcutaneous": Route.INJECTION,
    "parenteral": Route.INJECTION,
    "cutaneous": Route.TOPICAL,
    "inhalation": Route.INHALED,
    "ocular": Route.OPHTHALMIC,
    "auricular": Route.OTIC,
    "auricular otic": Route.OTIC,
}
SOLID_FORM_ROUTES = {Route.ORAL, Route.SUBLINGUAL, Route.VAGINAL, Route.INHALED}
POSSIBLE_ROUTES_BY_PATTERN = {
    r"inj|injection|infusion|intravenous": {Route.INJECTION},
    r"tabs?|tablets?|capsules?": SOLID_FORM_ROUTES,
    r"syrup": {Route.ORAL},
    r"cream|gel|ointment|lotion|shampoo": set(Route) - {Route.ORAL, Route.INJECTION},
    r"supp|suppository|suppositories|enema|rectal": {Route.RECTAL, Route.VAGINAL},
    r"vaginal|pessary": {Route.VAGINAL},
    r"eye|ear|ophthalmic|otic": {Route.OPHTHALMIC, Route.OTIC},
    r"nasal": {Route.NASAL},
    r"inhaler|inhalation|nebuli[sz]er": {Route.INHALED},
    r"patch|patches|transdermal": {Route.TRANSDERMAL},
    r"mouthwash|gargle|implant|irrigation": set(),
}


def map_route(row: RegisterRow) -> Route:
    names = re.split(r"[,;/]|\band\b", row.route.casefold())
    routes = {ROUTE_BY_NAME.get(normalize_text(name), Route.OTHER) for name in names}
    if len(routes) > 1:
        return Route.OTHER
    route = routes.pop()
    # The register lists nitrate patches as topical, which would skip their interaction rules.
    if route == Route.TOPICAL and DoseForm.PATCH in list_dose_forms(row.form):
        route = Route.TRANSDERMAL
    description = f"{row.form} {row.trade_name}".casefold()
    is_contradicted = any(
        route not in possible_routes and re.search(rf"\b({pattern})\b", description)
        for pattern, possible_routes in POSSIBLE_ROUTES_BY_PATTERN.items()
    )
    return Route.OTHER if is_contradicted else route


def map_dose_form(row: RegisterRow, route: Route) -> DoseForm:
    if route == Route.INJECTION:
        return DoseForm.INJECTION
    if route == Route.INHALED and "metered" in row.form.casefold():
        return DoseForm.INHALER
    dose_forms = list_dose_forms(row.form) or list_dose_forms(row.trade_name)
    # In "SOLUTION/ DROPS" and "powder for oral suspension", the first word is not the form taken.
    for dose_form in [DoseForm.INJECTION, DoseForm.DROPS, DoseForm.SPRAY, DoseForm.LIQUID]:
        if dose_form in dose_forms:
            return dose_form
    return dose_forms[0] if dose_forms else DoseForm.OTHER
