from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText, Text
from harupum.draws.lottery import MAX_LOTTERY_NUMBER, WINNING_NUMBER_COUNT, LotteryResult
from harupum.draws.models import DrawStatus, PrizeStatus
from harupum.draws.queries import DrawDetail
from harupum.draws.vouchers import to_code_key

MAX_PRIZE_LENGTH = 60
MAX_PRIZE_COUNT = 100
MIN_VOUCHER_CODE_LENGTH = 4
MAX_VOUCHER_CODE_LENGTH = 64
MAX_VOUCHER_CODE_COUNT = 1000


class DrawWinnerSchema(CamelCaseSchema):
    ticket_index = fields.Integer(required=True)
    ticket_id = fields.UUID(required=True)
    is_awarded = fields.Boolean(required=True)
    nickname = fields.String(
        required=True, allow_none=True, attribute="user.nickname", dump_default=None
    )


class DrawSchema(CamelCaseSchema):
    week_id = fields.String(required=True)
    lottery_round = fields.Integer(required=True, attribute="week.lottery_round")
    closes_at = fields.DateTime(required=True, attribute="week.closes_at")
    status = fields.Enum(DrawStatus, by_value=True, required=True, attribute="public_status")
    prize = fields.String(required=True)
    prize_count = fields.Integer(required=True)
    ticket_count = fields.Integer(required=True, allow_none=True)
    entries_hash = fields.String(required=True, allow_none=True)
    closed_at = fields.DateTime(required=True, allow_none=True)
    winning_numbers = fields.List(fields.Integer(), required=True, allow_none=True)
    bonus = fields.Integer(required=True, allow_none=True)
    is_entered_by_operator = fields.Boolean(required=True)
    winners = fields.List(fields.Nested(DrawWinnerSchema), required=True)


class DrawDetailSchema(DrawSchema):
    my_ticket_indices = fields.List(fields.Integer(), required=True)

    def get_attribute(self, obj: DrawDetail, attr: str, default: Any) -> Any:
        source = obj if attr == "my_ticket_indices" else obj.draw
        return super().get_attribute(source, attr, default)


class DrawEntrySchema(CamelCaseSchema):
    ticket_index = fields.Integer(required=True)
    ticket_id = fields.UUID(required=True)


class PrizeSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    week_id = fields.String(required=True)
    closes_at = fields.DateTime(required=True, attribute="draw.week.closes_at")
    prize = fields.String(required=True, attribute="draw.prize")
    status = fields.Enum(PrizeStatus, by_value=True, required=True)
    voucher_code = fields.String(required=True, allow_none=True)
    claimed_at = fields.DateTime(required=True, allow_none=True)


class PrizeQuerySchema(PageQuerySchema):
    week_id = Text(max_length=len("2027-W01"), load_default=None, allow_none=False)
    is_claimed = fields.Boolean(load_default=None, allow_none=False)


class DrawFetchStateSchema(DrawSchema):
    last_fetch_at = fields.DateTime(required=True, allow_none=True)
    last_fetch_error = fields.String(required=True, allow_none=True)


class VoucherStockSchema(CamelCaseSchema):
    prize = fields.String(required=True)
    available_count = fields.Integer(required=True)
    waiting_winner_count = fields.Integer(required=True)
    upcoming_winner_count = fields.Integer(required=True)
    shortage_count = fields.Integer(required=True)


class DrawOperationsSchema(CamelCaseSchema):
    current_draw = fields.Nested(DrawSchema, required=True)
    closed_draws = fields.List(fields.Nested(DrawFetchStateSchema), required=True)
    voucher_stocks = fields.List(fields.Nested(VoucherStockSchema), required=True)


class DrawPrizeInputSchema(CamelCaseSchema):
    prize = PublicText(required=True, max_length=MAX_PRIZE_LENGTH)
    prize_count = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=1, max=MAX_PRIZE_COUNT)
    )


_validate_lottery_number = validate.Range(min=1, max=MAX_LOTTERY_NUMBER)


class LotteryResultInputSchema(CamelCaseSchema):
    winning_numbers = fields.List(
        fields.Integer(strict=True, validate=_validate_lottery_number),
        required=True,
        validate=validate.Length(equal=WINNING_NUMBER_COUNT),
    )
    bonus = fields.Integer(required=True, strict=True, validate=_validate_lottery_number)

    @post_load
    def create_result(self, data: dict[str, Any], **_kwargs: Any) -> LotteryResult:
        try:
            return LotteryResult(tuple(data["winning_numbers"]), data["bonus"])
        except ValueError as error:
            raise ValidationError({"winningNumbers": [str(error)]}) from None


def _validate_voucher_code(code: str) -> None:
    if len(to_code_key(code)) < MIN_VOUCHER_CODE_LENGTH:
        raise ValidationError(f"Must have at least {MIN_VOUCHER_CODE_LENGTH} letters or digits.")


class VoucherInputSchema(CamelCaseSchema):
    prize = Text(max_length=MAX_PRIZE_LENGTH, load_default=None, allow_none=False)
    codes = fields.List(
        Text(max_length=MAX_VOUCHER_CODE_LENGTH, validate=_validate_voucher_code),
        required=True,
        validate=validate.Length(min=1, max=MAX_VOUCHER_CODE_COUNT),
    )


class VoucherAdditionSchema(CamelCaseSchema):
    added_count = fields.Integer(required=True)
    duplicate_count = fields.Integer(required=True)


class VoucherQuerySchema(CamelCaseSchema):
    prize = Text(required=True, max_length=MAX_PRIZE_LENGTH)


DrawPageSchema = create_page_schema(DrawSchema)
DrawEntryPageSchema = create_page_schema(DrawEntrySchema)
PrizePageSchema = create_page_schema(PrizeSchema)
