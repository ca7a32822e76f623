from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import get_page_query, load_form, load_query
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.contributions.examples import count_examples
from anamel.features.contributions.review import delete_added_sign
from anamel.features.signs import vocabulary
from anamel.features.signs.paging import paginate_sequence

blueprint = Blueprint("vocabulary", __name__, url_prefix="/vocabulary")
navigation = [NavigationEntry(N_("Vocabulary"), "vocabulary.list_signs", Section.COMMUNITY)]


class SignFilterSchema(RequestSchema):
    search = TextField(max_length=254)
    category = fields.String(validate=validate.OneOf(vocabulary.CATEGORIES))


class SignFormSchema(RequestSchema):
    text_ar = TextField(max_length=vocabulary.MAX_TEXT_LENGTH, required=True)
    text_en = TextField(max_length=vocabulary.MAX_TEXT_LENGTH, required=True)
    category = fields.String(required=True, validate=validate.OneOf(vocabulary.CATEGORIES))


@blueprint.get("")
def list_signs() -> str:
    filters = load_query(SignFilterSchema)
    signs = vocabulary.filter_signs(vocabulary.load_signs().values(), **filters)
    page = paginate_sequence(signs, get_page_query())
    return render_template(
        "vocabulary/list.html",
        page=page,
        counts=count_examples(sign.id for sign in page.items),
        categories=vocabulary.CATEGORIES,
        category=filters.get("category"),
    )


@blueprint.get("/new")
@blueprint.get("/<sign_id>")
def show_sign_form(sign_id: str | None = None) -> str:
    sign = vocabulary.get_sign(sign_id) if sign_id else None
    return render_template("vocabulary/form.html", sign=sign, categories=vocabulary.CATEGORIES)


@blueprint.post("/new")
@blueprint.post("/<sign_id>")
def save_sign(sign_id: str | None = None) -> ResponseReturnValue:
    sign = vocabulary.save_sign(sign_id, **load_form(SignFormSchema))
    commit_action(N_("Saved a sign"), _("The sign is saved."), sign.id)
    return redirect(url_for(".list_signs", search=sign.text_ar))


@blueprint.post("/<sign_id>/delete")
def delete_sign(sign_id: str) -> ResponseReturnValue:
    delete_added_sign(sign_id)
    commit_action(N_("Deleted a sign"), _("The sign is deleted."), sign_id)
    return redirect(url_for(".list_signs"))
