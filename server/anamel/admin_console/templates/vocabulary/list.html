{% extends "layout.html" %}
{% block title %}{{ _("Vocabulary") }}{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.show_sign_form') }}">{{ _("New sign") }}</a>{% endblock %}
{% block content %}
  {{ ui.search_form(_("Arabic or English text")) }}
  {{ ui.filter_tabs("category", [(None, _("All"))] + categories | options, category) }}
  {% call(sign) ui.table([_("Arabic"), _("English"), _("Category"), _("Examples"), _("Contributions")], page.items, _("No sign matches.")) %}
    <td><a href="{{ url_for('.show_sign_form', sign_id=sign.id) }}">{{ ui.user_text(sign.text_ar) }}</a></td>
    <td>{{ ui.user_text(sign.text_en) }}</td>
    <td>{{ sign.category | label }}</td>
    {% if sign.accepts_contributions %}
      <td>{{ counts[sign.id] or ui.badge(_("Not recognised yet"), "accent") }}</td>
      <td><a href="{{ url_for('contributions.list_contributions', sign_id=sign.id, status='accepted') }}">{{ _("Accepted clips") }}</a></td>
    {% else %}
      <td colspan="2" class="secondary">{{ _("Letters are trained, not contributed") }}</td>
    {% endif %}
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
