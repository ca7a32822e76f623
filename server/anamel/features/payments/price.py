"""The lines of a price, in fils."""

from dataclasses import dataclass

from anamel.integrations.payment_gateway import MINIMUM_CHARGE


def calculate_percentage(amount: int, percent: int) -> int:
    """Return `percent` of `amount`, rounded half up."""
    return (amount * percent + 50) // 100


@dataclass(frozen=True, kw_only=True)
class Price:
    """`price_full - emergency_credit - discount - waived == total`."""

    price_full: int
    minutes: int = 0
    emergency_minutes: int = 0
    emergency_credit: int = 0
    discount: int = 0

    @property
    def waived(self) -> int:
        remainder = self.price_full - self.emergency_credit - self.discount
        return remainder if remainder < MINIMUM_CHARGE else 0

    @property
    def total(self) -> int:
        return self.price_full - self.emergency_credit - self.discount - self.waived
