from marshmallow import fields
from sqlalchemy import select

from harupum.core.api import ApiBlueprint
from harupum.core.extensions import db
from harupum.core.schemas import CamelCaseSchema
from harupum.core.settings import get_settings

blueprint = ApiBlueprint("service", __name__)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


class OperatorInfoSchema(CamelCaseSchema):
    name = fields.String(required=True, allow_none=True)
    contact = fields.String(required=True, allow_none=True)
    filing_number = fields.String(required=True, allow_none=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/operator-info")
@blueprint.response(200, OperatorInfoSchema)
def get_operator_info() -> dict[str, str | None]:
    """Return the operator's public details; an unset one is null."""
    settings = get_settings()
    return {
        "name": settings.operator_name,
        "contact": settings.operator_email,
        "filing_number": settings.operator_filing_number,
    }
