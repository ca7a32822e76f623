"""Providers' earnings, and the payouts that the admin records."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import Role, User
from anamel.features.payments.models import Earning, Payout, PurchaseKind
from anamel.features.payments.price import calculate_percentage


@dataclass(frozen=True)
class EarningsSummary:
    unpaid_amount: int
    paid_amount: int
    commission_percent: int


@dataclass(frozen=True)
class Balance:
    """The sums of a provider's unpaid earnings."""

    amount: int = 0
    gross_amount: int = 0
    platform_funded_amount: int = 0

    @property
    def platform_funded_percent(self) -> int:
        return 100 * self.platform_funded_amount // self.gross_amount if self.gross_amount else 0


def record_earning(
    provider_id: uuid.UUID | None,
    kind: PurchaseKind,
    subject_id: uuid.UUID,
    gross_amount: int,
    paid_amount: int,
    *,
    title: str | None = None,
    minutes: int = 0,
) -> int:
    """Credit and return `gross_amount` less commission. The platform funds the unpaid part."""
    if gross_amount == 0:
        return 0
    commission = calculate_percentage(gross_amount, get_config().commission_percent)
    earning = Earning(
        provider_id=provider_id,
        kind=kind,
        subject_id=subject_id,
        title=title,
        minutes=minutes,
        gross_amount=gross_amount,
        commission=commission,
        amount=gross_amount - commission,
        platform_funded_amount=gross_amount - paid_amount,
    )
    db.session.add(earning)
    return earning.amount


def list_subject_earnings(subject_id: uuid.UUID) -> Sequence[Earning]:
    statement = select(Earning).filter_by(subject_id=subject_id).order_by(Earning.created_at)
    return db.session.scalars(statement).all()


def reverse_earning(subject_id: uuid.UUID) -> None:
    """Take back what a locked subject earned. After a payout, the next payout is smaller."""
    earnings = list_subject_earnings(subject_id)
    if sum(earning.gross_amount for earning in earnings) == 0:
        return
    amounts = {
        name: -sum(getattr(earning, name) for earning in earnings)
        for name in ("gross_amount", "commission", "amount", "platform_funded_amount")
    }
    first = earnings[0]
    db.session.add(
        Earning(
            provider_id=first.provider_id,
            kind=first.kind,
            subject_id=subject_id,
            title=first.title,
            **amounts,
        )
    )


def get_earnings_summary(provider: User) -> EarningsSummary:
    payouts = select(func.sum(Payout.amount)).where(Payout.provider_id == provider.id)
    return EarningsSummary(
        unpaid_amount=get_balances([provider.id])[provider.id].amount,
        paid_amount=db.session.scalar(payouts) or 0,
        commission_percent=get_config().commission_percent,
    )


def list_earnings(provider: User, query: PageQuery) -> Page:
    statement = select(Earning).where(Earning.provider_id == provider.id)
    return paginate(statement, query, Earning.created_at, Earning.id)


def list_payouts(provider: User, query: PageQuery) -> Page:
    statement = select(Payout).where(Payout.provider_id == provider.id)
    return paginate(statement, query, Payout.created_at, Payout.id)


def list_unpaid_providers(query: PageQuery) -> Page:
    balance = select(func.sum(Earning.amount)).where(
        Earning.provider_id == User.id, Earning.payout_id.is_(None)
    )
    statement = select(User).where(User.role == Role.PROVIDER, balance.scalar_subquery() != 0)
    return paginate(statement, query, User.name, User.id, descending=False)


def get_balances(provider_ids: list[uuid.UUID]) -> dict[uuid.UUID, Balance]:
    columns = (Earning.amount, Earning.gross_amount, Earning.platform_funded_amount)
    rows = db.session.execute(
        select(Earning.provider_id, *(func.sum(column) for column in columns))
        .where(Earning.provider_id.in_(provider_ids), Earning.payout_id.is_(None))
        .group_by(Earning.provider_id)
    )
    balances = {row[0]: Balance(row[1], row[2], row[3]) for row in rows}
    return {provider_id: balances.get(provider_id, Balance()) for provider_id in provider_ids}


def record_payout(provider_id: uuid.UUID, expected_amount: int, reference: str) -> Payout:
    """Mark all unpaid earnings as paid, if they still add up to what the admin saw."""
    statement = select(Earning).filter_by(provider_id=provider_id, payout_id=None)
    earnings = db.session.scalars(statement.order_by(Earning.id).with_for_update()).all()
    balance = sum(earning.amount for earning in earnings)
    if balance != expected_amount or balance <= 0:
        message = f"The unpaid balance is {balance} fils, not {expected_amount}"
        raise ConflictError("balance_changed", message)
    payout = Payout(provider_id=provider_id, amount=balance, reference=reference)
    db.session.add(payout)
    db.session.flush()
    for earning in earnings:
        earning.payout_id = payout.id
    return payout
