"""What each side is told about a booking."""

import uuid

from anamel.features.bookings.models import Booking, BookingMode, EndReason
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)
from anamel.features.providers.hours import PROVIDER_TIME_ZONE


def _create_template(
    notification_type: str, title_ar: str, title_en: str, body: LocalizedText
) -> NotificationTemplate:
    title = LocalizedText(ar=title_ar, en=title_en)
    return NotificationTemplate(type=notification_type, title=title, body=body)


_APPOINTMENT = LocalizedText(ar="مع {name}، {time}", en="With {name}, {time}")
_TIME = LocalizedText(ar="{time}", en="{time}")
_REFUND = LocalizedText(ar="{refund}", en="{refund}")

REQUESTED = _create_template(
    "booking_requested",
    "طلب حجز جديد",
    "New booking request",
    LocalizedText(
        ar="{name}، {time}. ردّ خلال 10 دقائق.", en="{name}, {time}. Reply in 10 minutes."
    ),
)
CONFIRMED = _create_template("booking_confirmed", "تأكد الموعد", "Booking confirmed", _APPOINTMENT)
REMINDER = _create_template("booking_reminder", "تذكير بموعدك", "Booking reminder", _APPOINTMENT)
SUPPORT_REFUND = _create_template("booking_refunded", "استرداد من الدعم", "Refund issued", _REFUND)
_RATING_REQUEST = _create_template(
    "booking_completed", "كيف كانت الجلسة؟", "How was your session?", _APPOINTMENT
)

_USER_END_TEMPLATES = {
    EndReason.DECLINED: _create_template(
        "booking_refunded", "اعتذر المترجم", "The interpreter declined", _REFUND
    ),
    EndReason.NO_ANSWER: _create_template(
        "booking_refunded", "لم يردّ المترجم", "The interpreter did not answer", _REFUND
    ),
    EndReason.PROVIDER_CANCELLED: _create_template(
        "booking_refunded", "أُلغي موعدك", "Your booking was cancelled", _REFUND
    ),
    EndReason.PROVIDER_ABSENT: _create_template(
        "booking_refunded", "لم يحضر المترجم", "The interpreter did not join", _REFUND
    ),
    EndReason.NEVER_CONNECTED: _create_template(
        "booking_refunded", "لم تتصل المكالمة", "The call did not connect", _REFUND
    ),
    EndReason.USER_ABSENT: _create_template(
        "booking_missed", "فاتك الموعد", "You missed your booking", _TIME
    ),
    EndReason.SUPPORT_REFUND: SUPPORT_REFUND,
}
_CANCELLED = _create_template("booking_cancelled", "أُلغي الموعد", "Booking cancelled", _TIME)
_MISSED = _create_template("booking_missed", "فاتك طلب", "You missed a request", _TIME)
_PROVIDER_END_TEMPLATES = {
    EndReason.USER_CANCELLED: _CANCELLED,
    EndReason.SUPPORT_REFUND: _CANCELLED,
    EndReason.NO_ANSWER: _MISSED,
    EndReason.PROVIDER_ABSENT: _MISSED,
}

MINUTES_GRANTED = _create_template(
    "emergency_minutes_granted",
    "دقائق طوارئ إضافية",
    "Extra emergency minutes",
    LocalizedText(ar="الدقائق المضافة: {minutes}", en="Minutes added: {minutes}"),
)


def _format_time(booking: Booking) -> LocalizedText:
    time = booking.start_at.astimezone(PROVIDER_TIME_ZONE)
    day, clock = f"{time.day}/{time.month}", f"{time.hour % 12 or 12}:{time.minute:02}"
    period_ar, period_en = ("صباحاً", "am") if time.hour < 12 else ("مساءً", "pm")
    return LocalizedText(
        ar=f"يوم {day} الساعة {clock} {period_ar}", en=f"{day} at {clock} {period_en}"
    )


def _format_refund(amount: int) -> LocalizedText:
    if amount == 0:
        return LocalizedText(ar="لم نخصم منك شيئاً.", en="You were not charged.")
    text = f"{amount // 100}.{amount % 100:02}"
    return LocalizedText(ar=f"نعيد لك {text} درهم.", en=f"We are refunding {text} AED.")


def notify_participant(
    booking: Booking,
    user_id: uuid.UUID | None,
    template: NotificationTemplate | None,
    refunded_amount: int = 0,
) -> None:
    if user_id is None or template is None:
        return
    other_party = booking.provider if user_id == booking.user_id else booking.user
    named_party = other_party if "{name}" in template.body.en else None
    send_notification(
        user_id,
        template,
        NotificationLink("BookingDetail", {"bookingId": booking.id}),
        actor_id=named_party.id if named_party else None,
        replace_unread=template is REMINDER,
        name=named_party.name if named_party else "",
        time=_format_time(booking),
        refund=_format_refund(refunded_amount),
    )


def notify_booking_end(booking: Booking, reason: EndReason) -> None:
    user_template = _USER_END_TEMPLATES.get(reason)
    if booking.mode == BookingMode.IN_PERSON and reason == EndReason.TIME_ELAPSED:
        user_template = _RATING_REQUEST
    notify_participant(booking, booking.user_id, user_template, booking.refunded_amount)
    if booking.mode != BookingMode.INSTANT or reason == EndReason.NO_ANSWER:
        notify_participant(booking, booking.provider_id, _PROVIDER_END_TEMPLATES.get(reason))
