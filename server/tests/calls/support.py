class CallSide:
    """One participant's socket, which adds the booking's id to each event."""

    def __init__(self, socket, booking):
        self.get_payloads = socket.get_payloads
        self._socket = socket
        self._booking_id = booking.id

    def emit(self, name, **payload):
        return self._socket.emit(name, {"bookingId": self._booking_id, **payload})

    def join(self, consents=False):
        return self.emit("call:join", consentsToRecording=consents)["data"]

    def connect(self, consents=False):
        self.join(consents)
        assert self.emit("call:connection", isConnected=True) == {"data": None}
