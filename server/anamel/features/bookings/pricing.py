"""The one pricing function of quotes, extensions and settlement. Amounts are fils."""

from datetime import timedelta

from anamel.features.payments.price import Price, calculate_percentage

FIRST_SESSION_DISCOUNT_PERCENT = 50


def calculate_price(
    rate_per_minute: int, minutes: int, *, has_discount: bool, free_minutes: int = 0
) -> Price:
    """Deduct free minutes first, then the discount, capped at what remains."""
    price_full = rate_per_minute * minutes
    emergency_minutes = min(free_minutes, minutes)
    emergency_credit = emergency_minutes * rate_per_minute
    discount = calculate_percentage(price_full, FIRST_SESSION_DISCOUNT_PERCENT)
    return Price(
        price_full=price_full,
        minutes=minutes,
        emergency_minutes=emergency_minutes,
        emergency_credit=emergency_credit,
        discount=min(discount, price_full - emergency_credit) if has_discount else 0,
    )


def reprice_blocks(rate_per_minute: int, blocks: list[Price], billed_minutes: int) -> list[Price]:
    """Spread `billed_minutes` over the prepaid `blocks` in order, and price each part."""
    prices = []
    for block in blocks:
        minutes = min(block.minutes, billed_minutes)
        billed_minutes -= minutes
        prices.append(
            calculate_price(
                rate_per_minute,
                minutes,
                has_discount=block.discount > 0,
                free_minutes=block.emergency_minutes,
            )
        )
    return prices


def count_billed_minutes(elapsed: timedelta, prepaid_minutes: int) -> int:
    """Round `elapsed` up to whole minutes, from 1 to `prepaid_minutes`."""
    return max(1, min(-(-elapsed // timedelta(minutes=1)), prepaid_minutes))
