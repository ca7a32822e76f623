from flask_smorest import Blueprint

from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.erasure import operations
from anamel.features.erasure.execution import Erasure
from anamel.features.erasure.schemas import ErasureSchema, LastDataDeletionSchema

blueprint = Blueprint("erasure", __name__)


@blueprint.delete("/me/data")
@require_user
@blueprint.response(200, ErasureSchema)
def delete_data() -> Erasure:
    """Delete the user's contributions, personal signs, saved items and medical card."""
    return operations.delete_data(get_current_user())


@blueprint.get("/me/data-deletion")
@require_user
@blueprint.response(200, LastDataDeletionSchema)
def get_data_deletion() -> dict[str, operations.DataDeletion | None]:
    """Return the last Delete data, so that a phone that was offline can erase its copies."""
    return {"deletion": operations.find_data_deletion(get_current_user())}


@blueprint.delete("/me")
@require_user
@blueprint.response(200, ErasureSchema)
def delete_account() -> Erasure:
    """Revoke every token. The worker then settles open bookings and deletes the account."""
    erasure = operations.delete_account(get_current_user())
    commit()
    return erasure
