{% extends "layout.html" %}
{% block title %}{{ _("Edit sign") if sign else _("New sign") }}{% endblock %}
{% block actions %}
  {% if sign and not sign.is_bundled %}
    {{ ui.confirm_button(_("Delete sign"), url_for(".delete_sign", sign_id=sign.id), _("Only a sign without accepted or waiting clips can be deleted.")) }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if not sign %}<p class="secondary">{{ _("Contribute asks users for a new sign at once. Translate and the dictionary know it from its first accepted clip.") }}</p>{% endif %}
  <section class="card">
    {% call ui.form(request.path, _("Save sign")) %}
      {{ ui.field("text_ar", _("Arabic text"), sign.text_ar if sign, hint=_("Translate shows and speaks this text."), maxlength=60) }}
      {{ ui.field("text_en", _("English text"), sign.text_en if sign, maxlength=60) }}
      {{ ui.field("category", _("Category"), sign.category if sign, "select", options=categories | options) }}
    {% endcall %}
  </section>
{% endblock %}
