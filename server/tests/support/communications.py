PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"
LINK_URL = "https://example.com/safety/letter"


def build_form(**overrides):
    form = {
        "type": "safetyCommunication",
        "titleEn": "New warning",
        "titleAr": "تحذير جديد",
        "summaryEn": "The label has a new warning.",
        "summaryAr": "أضيف تحذير جديد إلى النشرة.",
        "linkUrl": LINK_URL,
    } | overrides
    return {name: value for name, value in form.items() if value is not None}


def build_upload(content=PDF_CONTENT, file_name="letter.pdf"):
    return {"document": (file_name, content, "application/pdf")}


def publish_communication(editor, files=None, **overrides):
    form = build_form(**{"linkUrl": None if files else LINK_URL} | overrides)
    response = editor.post("/admin/communications", data=form, files=files)
    assert response.status_code == 200, response.text
    return response.json()
