from anamel.core.realtime import ServerEvent
from anamel.features.bookings.schemas import BookingSchema

booking_update_event = ServerEvent("booking:update", BookingSchema)
call_ring_event = ServerEvent("call:ring", BookingSchema)
call_end_event = ServerEvent("call:end", BookingSchema)
