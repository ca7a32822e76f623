{% extends "layout.html" %}
{% block title %}{{ "Edit sign" if sign else "New sign" }}{% endblock %}
{% block actions %}
  {% if sign and not sign.is_bundled %}
    {{ ui.confirm_button("Delete sign", url_for(".delete_sign", sign_id=sign.id), "Only a sign without accepted or waiting clips can be deleted.") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if not sign %}<p class="secondary">Contribute asks users for a new sign at once. Translate and the dictionary know it from its first accepted clip.</p>{% endif %}
  <section class="card">
    {% call ui.form(request.path, "Save sign") %}
      {{ ui.field("text_ar", "Arabic text", sign.text_ar if sign, hint="Translate shows and speaks this text.", maxlength=60) }}
      {{ ui.field("text_en", "English text", sign.text_en if sign, maxlength=60) }}
      {{ ui.field("category", "Category", sign.category if sign, "select", options=categories) }}
    {% endcall %}
  </section>
{% endblock %}
