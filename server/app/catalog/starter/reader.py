from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from itertools import product
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID

import yaml

from app.catalog.definitions import (
    Definition,
    ProductDefinition,
    RuleDefinition,
    SectionDefinition,
    SubstanceDefinition,
    TermDefinition,
)
from app.catalog.enums import TermCategory
from app.catalog.identifiers import (
    derive_id,
    derive_registered_product_id,
    derive_substance_id,
    derive_term_id,
)
from app.catalog.starter.files import ClassEntry, ProductEntry, RuleEntry, SubstanceFile
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind

DefinitionT = TypeVar("DefinitionT", bound=Definition)

CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"
REGISTER_SOURCE = "Saudi FDA register"
REGISTER_VERSION = "2021"
CATEGORY_BY_FILE_NAME = {
    "conditions.yaml": TermCategory.CONDITION,
    "tags.yaml": TermCategory.TAG,
    "allergens.yaml": TermCategory.ALLERGEN,
}


@dataclass
class StarterCatalog:
    terms: dict[UUID, TermDefinition] = field(default_factory=dict)
    substances: dict[UUID, SubstanceDefinition] = field(default_factory=dict)
    products: dict[UUID, ProductDefinition] = field(default_factory=dict)
    sections: dict[UUID, SectionDefinition] = field(default_factory=dict)
    rules: dict[UUID, RuleDefinition] = field(default_factory=dict)
    file_names: dict[UUID, str] = field(default_factory=dict)
    problems: list[str] = field(default_factory=list)


def read_starter_catalog(directory: Path) -> StarterCatalog:
    """Parse `directory`. A file that is malformed adds to `problems` instead of raising."""
    return _CatalogReader(directory).read_files()


class _CatalogReader:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.catalog = StarterCatalog()
        self.file_name = ""

    def read_files(self) -> StarterCatalog:
        for file_name, category in CATEGORY_BY_FILE_NAME.items():
            with self.open_file(self.directory / "vocabulary" / file_name) as path:
                for entry in _parse_yaml(path):
                    self.add_term(TermDefinition.model_validate({**entry, "category": category}))
        for substance_path in sorted(self.directory.glob("substances/*.yaml")):
            with self.open_file(substance_path) as path:
                self.add_substance_file(SubstanceFile.model_validate(_parse_yaml(path)))
        with self.open_file(self.directory / "unassessed-substances.yaml") as path:
            for entry in _parse_yaml(path):
                self.add_substance(SubstanceDefinition.model_validate(entry))
        with self.open_file(self.directory / "classes.yaml") as path:
            for entry in _parse_yaml(path):
                self.add_class(ClassEntry.model_validate(entry))
        for rule_path in sorted(self.directory.glob("interactions/*.yaml")):
            with self.open_file(rule_path) as path:
                for entry in _parse_yaml(path):
                    self.add_rules(RuleEntry.model_validate(entry))
        return self.catalog

    @contextmanager
    def open_file(self, path: Path) -> Iterator[Path]:
        self.file_name = str(path.relative_to(self.directory))
        try:
            yield path
        except (OSError, TypeError, ValueError, yaml.YAMLError) as error:
            self.add_problem(str(error))

    def add_problem(self, problem: str) -> None:
        self.catalog.problems.append(f"{self.file_name}: {problem}")

    def add_record(
        self, records: dict[UUID, DefinitionT], record_id: UUID, record: DefinitionT, name: str
    ) -> None:
        if record_id in records:
            self.add_problem(f"{name} is also defined in {self.catalog.file_names[record_id]}")
        records[record_id] = record
        self.catalog.file_names[record_id] = self.file_name

    def add_term(self, term: TermDefinition) -> None:
        self.add_record(self.catalog.terms, derive_term_id(term.code), term, term.code)

    def add_substance(self, substance: SubstanceDefinition) -> None:
        substance_id = derive_substance_id(substance.code)
        self.add_record(self.catalog.substances, substance_id, substance, substance.code)

    def add_substance_file(self, file: SubstanceFile) -> None:
        fields = file.model_dump(exclude={"sections", "products"})
        self.add_substance(SubstanceDefinition.model_validate(fields))
        for position, entry in enumerate(file.sections):
            section = SectionDefinition(
                substance_id=derive_substance_id(file.code),
                position=position,
                text_en=entry.en,
                text_ar=entry.ar,
                **entry.model_dump(exclude={"en", "ar"}),
            )
            # The text is in the key, so inserting a section does not shift the IDs of the others.
            section_id = derive_id("section", file.code, entry.type, entry.en, *entry.routes)
            self.add_record(self.catalog.sections, section_id, section, f"section {position}")
        for product_entry in file.products:
            self.add_product(product_entry, file)

    def add_product(self, entry: ProductEntry, file: SubstanceFile) -> None:
        name = f"{entry.trade_name} {entry.strength} {entry.dose_form}"
        if entry.register_number:
            product_id = derive_registered_product_id(entry.register_number)
            source_ref, source_version = REGISTER_SOURCE, REGISTER_VERSION
        else:
            product_id = derive_id("product", name)
            source_ref, source_version = entry.source_ref or "", file.source_version or ""
        definition = ProductDefinition(
            substance_ids=[derive_substance_id(code) for code in entry.substances or [file.code]],
            source_ref=source_ref,
            source_version=source_version,
            **entry.model_dump(exclude={"substances", "source_ref"}),
        )
        self.add_record(self.catalog.products, product_id, definition, name)

    def add_class(self, entry: ClassEntry) -> None:
        self.add_term(
            TermDefinition(
                category=TermCategory.SUBSTANCE_CLASS,
                kinds=sorted(ALLERGY_KINDS) if entry.is_allergen else [],
                quick_pick_kinds=[ProfileKind.ALLERGY] if entry.is_quick_pick else [],
                **entry.model_dump(include={"code", "name_en", "name_ar", "synonyms"}),
            )
        )
        for member_code in entry.members:
            if substance := self.catalog.substances.get(derive_substance_id(member_code)):
                substance.class_codes.append(entry.code)
            else:
                self.add_problem(f"class {entry.code} has unknown member {member_code}")

    def add_rules(self, entry: RuleEntry) -> None:
        for code_a, code_b in product(entry.side_a, entry.side_b):
            rule = RuleDefinition(
                code_a=code_a,
                code_b=code_b,
                consequence_en=entry.consequence.en,
                consequence_ar=entry.consequence.ar,
                precaution_en=entry.precaution.en,
                precaution_ar=entry.precaution.ar,
                monitoring_en=entry.monitoring.en,
                monitoring_ar=entry.monitoring.ar,
                **entry.model_dump(include={"routes_a", "routes_b", "severity", "source"}),
            )
            rule_id = derive_id("rule", entry.code, code_a, code_b)
            self.add_record(self.catalog.rules, rule_id, rule, f"rule {entry.code}")


def _parse_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), yaml.CSafeLoader)
