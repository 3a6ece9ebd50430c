from dataclasses import replace

import pytest

from app.catalog.identifiers import derive_substance_id


@pytest.fixture
def product_id(get_product_id):
    return get_product_id("Augmentin")


@pytest.fixture
def substance_id():
    return str(derive_substance_id("amoxicillin"))


@pytest.fixture
def upload_directory(tmp_path):
    return tmp_path


@pytest.fixture
def services(services, upload_directory):
    settings = services.settings.model_copy(update={"upload_directory": upload_directory})
    return replace(services, settings=settings)
