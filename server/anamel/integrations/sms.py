from typing import Protocol


class SMSSender(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`. Raise OSError to have the send retried."""
