import uuid
from collections.abc import Sequence
from enum import StrEnum
from typing import Any, cast

from sqlalchemy import ColumnElement, Select, and_, not_, or_, select
from sqlalchemy.orm import joinedload

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.bookings.models import (
    EARLY_JOIN_PERIOD,
    IS_OPEN,
    OPEN_STATUSES,
    Booking,
    BookingMode,
    BookingStatus,
    EndReason,
)

PARTY_OPTIONS = (joinedload(Booking.user), joinedload(Booking.provider))
# A booking that occupies its provider now: an open instant call, or any connected call.
IS_LIVE = and_(
    IS_OPEN, or_(Booking.mode == BookingMode.INSTANT, Booking.status == BookingStatus.IN_CALL)
)
# An appointment can stay interrupted for hours, during which its user may need another call.
_IS_ONGOING = or_(
    Booking.mode == BookingMode.INSTANT,
    and_(Booking.status == BookingStatus.IN_CALL, Booking.disconnected_at.is_(None)),
)


class BookingList(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    PROVIDER_REQUESTS = "provider_requests"
    PROVIDER_UPCOMING = "provider_upcoming"
    PROVIDER_PAST = "provider_past"


def get_participant_booking(user: User, booking_id: uuid.UUID) -> Booking:
    booking = db.session.get(Booking, booking_id, options=PARTY_OPTIONS)
    if booking is None or user.id not in booking.participant_ids:
        raise NotFoundError("Booking", booking_id)
    return booking


def _select_open_bookings(user: User) -> Select[Booking]:
    is_provider = and_(Booking.provider_id == user.id, Booking.paid_at.is_not(None))
    return select(Booking).where(IS_OPEN, or_(Booking.user_id == user.id, is_provider)).limit(1)


def find_ongoing_call(user: User) -> Booking | None:
    """Return the call that `user` is paying for, ringing for or in, on either side."""
    return db.session.scalar(_select_open_bookings(user).where(_IS_ONGOING))


def find_active_call(user: User) -> Booking | None:
    """Return the ongoing call, or else the earliest appointment that `user` can join now."""
    is_joinable = and_(
        Booking.mode == BookingMode.REMOTE,
        Booking.status.in_((BookingStatus.CONFIRMED, BookingStatus.IN_CALL)),
        Booking.start_at <= get_current_time() + EARLY_JOIN_PERIOD,
    )
    statement = _select_open_bookings(user).where(or_(_IS_ONGOING, is_joinable))
    statement = statement.order_by(_IS_ONGOING.desc(), Booking.start_at)
    return db.session.scalar(statement.options(*PARTY_OPTIONS))


def list_open_booking_ids(condition: ColumnElement[bool]) -> Sequence[uuid.UUID]:
    statement = select(Booking.id).where(IS_OPEN, condition).order_by(Booking.provider_id)
    return db.session.scalars(statement).all()


def list_bookings(user: User, query: dict[str, Any]) -> Page:
    """Return open bookings soonest first, and closed ones latest first."""
    is_closed = not_(Booking.status.in_(OPEN_STATUSES))
    is_user, is_provider = Booking.user_id == user.id, Booking.provider_id == user.id
    is_accepted = Booking.status.in_((BookingStatus.CONFIRMED, BookingStatus.IN_CALL))
    is_request = and_(Booking.status == BookingStatus.PAID, Booking.mode != BookingMode.INSTANT)
    conditions: dict[BookingList, tuple[Any, ...]] = {
        BookingList.UPCOMING: (is_user, IS_OPEN),
        BookingList.PAST: (is_user, is_closed, Booking.end_reason != EndReason.PAYMENT_ABANDONED),
        BookingList.PROVIDER_REQUESTS: (is_provider, IS_OPEN, is_request),
        BookingList.PROVIDER_UPCOMING: (is_provider, IS_OPEN, is_accepted),
        BookingList.PROVIDER_PAST: (is_provider, is_closed, Booking.paid_at.is_not(None)),
    }
    statement = select(Booking).where(*conditions[query["list"]]).options(*PARTY_OPTIONS)
    is_past = query["list"] in (BookingList.PAST, BookingList.PROVIDER_PAST)
    return paginate(
        statement, cast(PageQuery, query), Booking.start_at, Booking.id, descending=is_past
    )
