from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.reports import submit_report


@pytest.mark.usefixtures("committed_writes")
def test_concurrent_replays_create_one_report(patient, medication_id):
    submit = partial(submit_report, patient, medication_id, uuid4())

    reports = run_concurrently([submit] * 6)

    assert len({report["reference"] for report in reports}) == 1
    assert patient.get("/reaction-reports").json()["totalCount"] == 1
