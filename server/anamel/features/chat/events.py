from typing import Any

from anamel.features.accounts.access import handle_user_event
from anamel.features.accounts.models import User
from anamel.features.chat import operations
from anamel.features.chat.models import ChatMessage
from anamel.features.chat.schemas import ChatMessageInputSchema, ChatMessageSchema


@handle_user_event("chat:message", ChatMessageInputSchema, ChatMessageSchema)
def send_message(user: User, payload: dict[str, Any]) -> ChatMessage:
    return operations.send_message(user, payload["id"], payload["thread_id"], payload["text"])
