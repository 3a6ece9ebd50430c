from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAXIMUM_JSON_BYTES = 1024 * 1024
MAXIMUM_UPLOAD_BYTES = 20 * 1024 * 1024


class BodyLimitMiddleware:
    """Limits request bodies. Starlette's limiter answers in plain text, not `{code, message}`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        content_type = Headers(scope=scope).get("content-type", "")
        is_upload = scope["path"].startswith("/admin/") and content_type.startswith("multipart/")
        maximum_bytes = MAXIMUM_UPLOAD_BYTES if is_upload else MAXIMUM_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > maximum_bytes:
                detail = f"The request body exceeds {maximum_bytes} bytes"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            return message

        await self.app(scope, receive_within_limit, send)
