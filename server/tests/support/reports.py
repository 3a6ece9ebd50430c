from tests.support.records import create_date, save_record


def build_report(medication_id, **overrides):
    return {
        "medicationId": medication_id,
        "description": "An itchy rash on both arms",
        "onset": create_date(-2),
        "serious": False,
        "outcome": "recovering",
    } | overrides


def submit_report(client, medication_id, report_id=None, **overrides):
    body = build_report(medication_id, **overrides)
    return save_record(client, "/reaction-reports", body, report_id)
