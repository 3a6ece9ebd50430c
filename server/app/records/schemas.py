from app.core.schemas import ApiSchema, Timestamp


class VersionedSchema(ApiSchema):
    updated_at: Timestamp
    deleted_at: Timestamp | None = None
