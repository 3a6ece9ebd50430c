import pytest

from tests.support.records import save_medication


@pytest.fixture
def medication_id(patient, get_product_id):
    return save_medication(patient, productId=get_product_id("Augmentin"))["id"]
