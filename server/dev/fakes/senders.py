import uuid
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.fakes.outbox import Message, Outbox


@dataclass(frozen=True)
class FakeSMSSender:
    outbox: Outbox

    def send_sms(self, phone: str, text: str) -> None:
        self.outbox.add_message(Message("sms", phone, text))


@dataclass(frozen=True)
class FakePushSender:
    outbox: Outbox

    def send_push(self, user_id: uuid.UUID, title: str, body: str) -> None:
        self.outbox.add_message(Message("push", str(user_id), f"{title}\n{body}"))


@dataclass(frozen=True)
class FakeMailHandler:
    """An aiosmtpd handler that records each email instead of relaying it."""

    outbox: Outbox

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.outbox.add_message(Message("email", recipient, email.get_content()))
        return "250 OK"
