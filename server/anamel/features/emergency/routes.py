from flask_smorest import Blueprint

from anamel.core.access import allow_anonymous
from anamel.features.emergency import operations
from anamel.features.emergency.schemas import EmergencySettingsSchema

blueprint = Blueprint("emergency", __name__)


@blueprint.get("/emergency/settings")
@allow_anonymous
@blueprint.response(200, EmergencySettingsSchema)
def get_emergency_settings() -> dict[str, str | None]:
    return {"police_sms_number": operations.get_police_sms_number()}
