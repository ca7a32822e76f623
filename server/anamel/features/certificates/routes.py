import uuid

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.certificates import operations
from anamel.features.certificates.models import Certificate
from anamel.features.certificates.schemas import CertificatePageSchema, CertificateSchema

blueprint = Blueprint("certificates", __name__)


@blueprint.get("/certificates")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CertificatePageSchema)
def list_certificates(query: PageQuery) -> Page:
    return operations.list_certificates(get_current_user(), query)


@blueprint.get("/certificates/<uuid:certificate_id>")
@require_user
@blueprint.response(200, CertificateSchema)
def get_certificate(certificate_id: uuid.UUID) -> Certificate:
    return operations.get_certificate(get_current_user(), certificate_id)
