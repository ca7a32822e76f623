import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Base, Entity
from anamel.features.bookings.models import Booking, BookingStatus
from anamel.features.media.models import Media


class Call(Base):
    """The part of a booking's call that billing does not need. The booking's lock guards it."""

    __tablename__ = "calls"

    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True
    )
    user_consented_at: Mapped[datetime | None]
    provider_consented_at: Mapped[datetime | None]
    # Final: a stopped recording does not resume.
    recording_stopped_at: Mapped[datetime | None]
    # The latest report of a working connection, from either side.
    last_connected_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship()

    @property
    def has_recording_consent(self) -> bool:
        return (
            self.user_consented_at is not None
            and self.provider_consented_at is not None
            and self.recording_stopped_at is None
        )

    @property
    def is_recording(self) -> bool:
        return self.has_recording_consent and self.booking.status == BookingStatus.IN_CALL


class Recording(Entity):
    """One side's video and audio, from one uninterrupted upload. The side owns the media."""

    __tablename__ = "recordings"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "heartbeat_at", postgresql_where=text("heartbeat_at IS NOT NULL")),
    )

    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    media_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), unique=True
    )
    started_at: Mapped[datetime]
    # Renewed while a stream server writes the file. Null once the file is finished.
    heartbeat_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship()
    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
