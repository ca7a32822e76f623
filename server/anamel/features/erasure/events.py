from anamel.core.realtime import ServerEvent
from anamel.features.erasure.schemas import ErasureSchema

# Tells each of the user's connected phones to erase its own copies.
account_erased = ServerEvent("account:erased", ErasureSchema)
