from marshmallow import fields

from harupum.core.schemas import CamelCaseSchema


class DailyProgressSchema(CamelCaseSchema):
    earned_count = fields.Integer(required=True)
    daily_cap = fields.Integer(required=True)
    tickets_per_action = fields.Integer(required=True)


class TicketWeekSchema(CamelCaseSchema):
    week_id = fields.String(required=True)
    closes_at = fields.DateTime(required=True)
    ticket_count = fields.Integer(required=True)
    has_checked_in_today = fields.Boolean(required=True)
    post_tickets = fields.Nested(DailyProgressSchema, required=True)
    comment_tickets = fields.Nested(DailyProgressSchema, required=True)
