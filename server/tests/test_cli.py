import pytest
from sqlmodel import func, select
from typer.testing import CliRunner

from app import cli
from app.catalog.models import Product

PASSWORD = "correct horse battery"


@pytest.fixture
def run_command(monkeypatch, settings, services):
    """Run a command on the test's connection, so that its writes are rolled back."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setattr(cli, "Session", lambda engine: services.create_session())
    return lambda *arguments, **options: CliRunner().invoke(cli.cli, arguments, **options)


@pytest.fixture
def create_editor(run_command):
    def create_editor(email="Editor@Example.com", password=PASSWORD):
        return run_command("create-editor", email, "Editor", input=f"{password}\n{password}\n")

    return create_editor


@pytest.fixture
def report_agreement(run_command, tmp_path):
    def report_agreement(content, *options):
        path = tmp_path / "pairs.csv"
        path.write_text(content)
        return run_command("report-agreement", str(path), *options).output

    return report_agreement


def test_created_editor_can_sign_in(create_editor, client):
    result = create_editor()

    response = client.post(
        "/auth/login", json={"email": "editor@example.com", "password": PASSWORD}
    )
    assert response.json()["user"]["role"] == "editor"
    assert PASSWORD not in result.output


def test_create_editor_rejects_a_short_password(create_editor):
    result = create_editor(password="short")

    assert result.exit_code == 1
    assert "at least 8 characters" in result.output


def test_create_editor_rejects_an_existing_email(create_editor, patient):
    result = create_editor(email=patient.user.email)

    assert result.exit_code == 1
    assert "already belongs to an account" in result.output


def test_load_catalog_succeeds_on_a_loaded_database(run_command):
    assert run_command("load-catalog").exit_code == 0


def test_agreement_lists_disagreements_and_shares(report_agreement):
    output = report_agreement(
        "drug_a,drug_b,severity\n"
        "WARFARIN SODIUM,Amiodarone,Major\n"
        "cetirizine,amoxicillin,major\n"
        "amlodipine,cetirizine,none\n"
    )

    assert "Row 3: amoxicillin + cetirizine (major) is green" in output
    assert "Severity major: 1/2 agree, 50.0% (1 red, 0 orange, 0 grey, 1 green)" in output
    assert "Severity none: 1/1 agree" in output


def test_agreement_skips_repeated_and_unknown_pairs(report_agreement):
    output = report_agreement(
        "drug_a,drug_b\nwarfarin,aspirin\naspirin,warfarin\nwarfarin,noveline"
    )

    assert "Severity unstated: 1/1 agree" in output
    assert output.endswith(": 2\n")


def test_require_red_makes_orange_a_disagreement(report_agreement):
    content = "drug_a,drug_b\nwarfarin,paracetamol"

    assert "1/1 agree" in report_agreement(content)
    assert "0/1 agree" in report_agreement(content, "--require-red")


def test_agreement_names_an_unknown_severity(report_agreement):
    assert "Row 2: severity 'x'" in report_agreement("drug_a,drug_b,severity\nwarfarin,aspirin,X")


def test_agreement_leaves_the_products_unchanged(report_agreement, session):
    count_statement = select(func.count()).select_from(Product)
    expected_count = session.exec(count_statement).one()

    report_agreement("drug_a,drug_b\nwarfarin,aspirin")

    assert session.exec(count_statement).one() == expected_count
