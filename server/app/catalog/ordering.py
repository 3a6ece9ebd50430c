"""SQL sort keys of product lists."""

import sqlalchemy as sa
from sqlmodel import col, func

from app.catalog.enums import DoseForm
from app.catalog.models import Product, Substance

HAS_UNASSESSED_SUBSTANCE = sa.exists().where(
    col(Substance.id) == sa.any_(col(Product.substance_ids)),
    col(Substance.retired_at).is_not(None)
    | (col(Product.route) != sa.all_(col(Substance.assessed_administration_routes))),
)
# An imported trade name carries its strength, which must not be sorted as text.
TRADE_NAME_WITHOUT_STRENGTH = func.lower(
    func.split_part(func.translate(Product.trade_name, "123456789", "000000000"), "0", 1)
)
DOSE_FORM_RANK = sa.case(
    {dose_form.value: rank for rank, dose_form in enumerate(DoseForm)},
    value=col(Product.dose_form),
)
STRENGTH_IN_MILLIGRAMS = sa.cast(
    func.substring(func.replace(Product.strength, ",", ""), r"[0-9]*\.?[0-9]+"), sa.Numeric
) * sa.case(
    (col(Product.strength).regexp_match("^[0-9., ]+g"), 1000),
    (col(Product.strength).regexp_match("^[0-9., ]+(mcg|µg)"), 0.001),
    else_=1,
)
PRESENTATION_ORDER = [
    DOSE_FORM_RANK,
    STRENGTH_IN_MILLIGRAMS,
    col(Product.strength),
    col(Product.id),
]
