from flask_smorest import Blueprint

from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.erasure.models import ErasureScope
from anamel.features.erasure.operations import Erasure, erase_user
from anamel.features.erasure.schemas import ErasureSchema

blueprint = Blueprint("erasure", __name__)


@blueprint.delete("/me/data")
@require_user
@blueprint.response(200, ErasureSchema)
def delete_data() -> Erasure:
    """Delete the user's contributions, personal signs, saved items and medical card."""
    return erase_user(get_current_user(), ErasureScope.DATA)


@blueprint.delete("/me")
@require_user
@blueprint.response(200, ErasureSchema)
def delete_account() -> Erasure:
    """Revoke every token, settle open bookings and delete the account. Payments are kept."""
    return erase_user(get_current_user(), ErasureScope.ACCOUNT)
