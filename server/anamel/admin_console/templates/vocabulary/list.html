{% extends "layout.html" %}
{% block title %}Vocabulary{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.show_sign_form') }}">New sign</a>{% endblock %}
{% block content %}
  {{ ui.search_form("Arabic or English text") }}
  {{ ui.filter_tabs("category", [(None, "All")] + categories, category) }}
  {% call(sign) ui.table(["Arabic", "English", "Category", "Examples", "Contributions"], page.items, "No sign matches.") %}
    <td><a href="{{ url_for('.show_sign_form', sign_id=sign.id) }}">{{ ui.user_text(sign.text_ar) }}</a></td>
    <td>{{ ui.user_text(sign.text_en) }}</td>
    <td>{{ sign.category | label }}</td>
    {% if sign.accepts_contributions %}
      <td>{{ counts[sign.id] or ui.badge("Not recognised yet", "accent") }}</td>
      <td><a href="{{ url_for('contributions.list_contributions', sign_id=sign.id, status='accepted') }}">Accepted clips</a></td>
    {% else %}
      <td colspan="2" class="secondary">Letters are trained, not contributed</td>
    {% endif %}
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
