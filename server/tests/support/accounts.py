from uuid import uuid4

from tests.support.clients import PASSWORD

NEW_PASSWORD = "كلمة مرور جديدة"


def build_signup(**overrides):
    return {
        "email": f"{uuid4().hex}@example.com",
        "password": PASSWORD,
        "displayName": "Layla Hassan",
        "role": "patient",
        "locale": "en",
    } | overrides


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def fetch_account(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def request_reset_code(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def confirm_reset(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": new_password}
    return client.post("/auth/password-reset/confirm", json=body)


def delete_account(client, password=PASSWORD):
    return client.request("DELETE", "/me", json={"password": password})


def apply_decision(editor, professional, decision, **body):
    return editor.post(f"/admin/professionals/{professional.user_id}/{decision}", json=body or None)


def get_error(response):
    return response.status_code, response.json()["code"]
