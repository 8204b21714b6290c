from marshmallow import fields

from harupum.core.schemas import CamelCaseSchema


class AccountDeletionQuerySchema(CamelCaseSchema):
    delete_posts = fields.Boolean(
        load_default=False, metadata={"description": "Also delete the caller's posts and comments."}
    )
