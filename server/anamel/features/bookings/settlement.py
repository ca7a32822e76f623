"""The ways in which a paid, locked booking closes, and where its money goes."""

from datetime import datetime, timedelta

from anamel.features.bookings.models import (
    Booking,
    BookingMode,
    BookingStatus,
    Disagreement,
    EndReason,
)
from anamel.features.bookings.notifications import notify_booking_end
from anamel.features.bookings.offers import release_emergency_minutes
from anamel.features.bookings.pricing import count_billed_minutes, reprice_blocks
from anamel.features.bookings.transitions import close_booking
from anamel.features.payments.earnings import record_earning
from anamel.features.payments.models import FailureReason, Payment, PurchaseKind, RefundReason
from anamel.features.payments.operations import (
    fail_payment,
    find_pending_payment,
    list_subject_payments,
)
from anamel.features.payments.refunds import refund_payment


def get_purchase_kind(booking: Booking) -> PurchaseKind:
    if booking.mode == BookingMode.INSTANT:
        return PurchaseKind.EMERGENCY_CALL if booking.is_emergency else PurchaseKind.INSTANT_CALL
    is_remote = booking.mode == BookingMode.REMOTE
    return PurchaseKind.REMOTE_BOOKING if is_remote else PurchaseKind.IN_PERSON_BOOKING


def list_paid_blocks(booking: Booking) -> list[Payment]:
    """Return the first payment and the paid extensions, in that order."""
    payments = [payment for payment in list_subject_payments(booking.id) if payment.is_fulfilled]
    return sorted(payments, key=lambda payment: payment.id != booking.payment_id)


def abandon_pending_payment(booking: Booking) -> None:
    if payment := find_pending_payment(booking.id):
        fail_payment(payment, FailureReason.CANCELLED)


def refund_booking(booking: Booking, reason: EndReason) -> None:
    """Return the money, the free minutes and the discount."""
    abandon_pending_payment(booking)
    if booking.status == BookingStatus.FAILED:
        return
    is_support = reason == EndReason.SUPPORT_REFUND
    refund_reason = RefundReason.SUPPORT if is_support else RefundReason.CANCELLED
    for payment in list_paid_blocks(booking):
        booking.refunded_amount += refund_payment(payment, refund_reason)
        release_emergency_minutes(payment.id)
    close_booking(booking, BookingStatus.REFUNDED, reason)
    notify_booking_end(booking, reason)


def forfeit_booking(booking: Booking, reason: EndReason) -> None:
    """Keep the payment of a late cancellation or an absent user.

    The discount is released, so the provider earns on what was paid and the platform funds nothing.
    """
    _credit_provider(booking, booking.paid_amount - booking.refunded_amount)
    close_booking(booking, BookingStatus.CANCELLED, reason)
    notify_booking_end(booking, reason)


def complete_booking(
    booking: Booking, reason: EndReason, billed_minutes: int | None = None
) -> None:
    """Bill `billed_minutes` (default: all), and return the rest of each block."""
    abandon_pending_payment(booking)
    booking.billed_minutes = billed_minutes or booking.duration_min
    payments = list_paid_blocks(booking)
    blocks = [payment.price for payment in payments]
    prices = reprice_blocks(booking.rate_per_minute, blocks, booking.billed_minutes)
    for payment, price in zip(payments, prices, strict=True):
        difference = payment.amount - price.total
        booking.refunded_amount += refund_payment(payment, RefundReason.UNUSED_MINUTES, difference)
        release_emergency_minutes(payment.id, price.emergency_minutes)
    booking.set_price(prices)
    _credit_provider(booking, booking.price_full)
    close_booking(booking, BookingStatus.COMPLETED, reason)
    notify_booking_end(booking, reason)


def settle_call(booking: Booking, reason: EndReason, ended_at: datetime) -> None:
    """Complete a connected call. Time after an unrecovered interruption is not billed."""
    if not (booking.user_connected_at and booking.provider_connected_at):
        booking.disagreement = Disagreement.ONE_SIDED_CONNECTION
    if reason == EndReason.USER_ENDED and booking.is_provider_lost(ended_at):
        reason = EndReason.CONNECTION_LOST
    is_provider_lost = reason == EndReason.CONNECTION_LOST and not booking.is_provider_reachable
    is_repriced = (
        booking.mode == BookingMode.INSTANT
        or reason == EndReason.PROVIDER_ENDED
        or is_provider_lost
    )
    elapsed = (booking.disconnected_at or ended_at) - (booking.connected_at or ended_at)
    duration = elapsed if is_repriced else timedelta(minutes=booking.duration_min)
    billed_minutes = count_billed_minutes(
        duration - booking.provider_downtime, booking.duration_min
    )
    complete_booking(booking, reason, billed_minutes)


def _credit_provider(booking: Booking, gross_amount: int) -> None:
    booking.provider_earning = record_earning(
        booking.provider_id,
        get_purchase_kind(booking),
        booking.id,
        gross_amount,
        booking.paid_amount - booking.refunded_amount,
        minutes=booking.billed_minutes or 0,
    )
