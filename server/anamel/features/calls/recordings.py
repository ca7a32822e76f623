"""Access to the stream server's recorder, and the recordings that it stores."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, any_, func, select, union_all
from sqlalchemy.orm import joinedload

from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.bookings.models import Booking
from anamel.features.bookings.queries import PARTY_OPTIONS, get_participant_booking
from anamel.features.calls.models import Call, Recording
from anamel.features.media.deletion import delete_media_where
from anamel.features.media.models import Media
from anamel.features.streaming.tokens import StreamAccess, create_stream_access

STREAM_PURPOSE = "recording"
# Bounds the files that a call on an unstable network can create.
MAX_RECORDING_COUNT = 20

_select_finished = select(Recording).filter_by(heartbeat_at=None)


def require_recording_consent(booking_id: uuid.UUID) -> None:
    call = db.session.get(Call, booking_id)
    if call is None or not call.is_recording:
        message = f"Call {booking_id} is not connected with the consent of both sides"
        raise ConflictError("recording_not_allowed", message)


def create_recording_access(user: User, booking_id: uuid.UUID) -> StreamAccess:
    require_recording_consent(get_participant_booking(user, booking_id).id)
    recording_count = select(func.count()).where(Recording.booking_id == booking_id)
    if db.session.scalars(recording_count).one() >= MAX_RECORDING_COUNT:
        message = f"Call {booking_id} already has {MAX_RECORDING_COUNT} recordings"
        raise ConflictError("recording_not_allowed", message)
    return create_stream_access(user.id, STREAM_PURPOSE, booking_id=booking_id)


def build_participant_condition(user_id: uuid.UUID) -> ColumnElement[bool]:
    # Unlike an OR, the union reads the ids from the indexes and no row of `bookings`.
    columns = (Booking.user_id, Booking.provider_id)
    booking_ids = union_all(*(select(Booking.id).where(column == user_id) for column in columns))
    # An array makes PostgreSQL use the index of `booking_id`; for IN it scans every recording.
    return Recording.booking_id == any_(func.array(booking_ids.scalar_subquery()))


def list_recordings(query: PageQuery, user_id: uuid.UUID | None = None) -> Page:
    statement = _select_finished.options(joinedload(Recording.booking).options(*PARTY_OPTIONS))
    if user_id:
        statement = statement.where(build_participant_condition(user_id))
    return paginate(statement, query, Recording.created_at, Recording.id)


def list_booking_recordings(booking_id: uuid.UUID) -> Sequence[Recording]:
    statement = _select_finished.filter_by(booking_id=booking_id).order_by(Recording.started_at)
    return db.session.scalars(statement).all()


def delete_recordings(condition: ColumnElement[bool]) -> None:
    delete_media_where(Media.id.in_(select(Recording.media_id).where(condition)))
