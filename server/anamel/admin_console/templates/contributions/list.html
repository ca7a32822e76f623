{% extends "layout.html" %}
{% block title %}Contributions{% endblock %}
{% block actions %}
  {% if filters.sign_id or filters.user_id %}
    <a class="button" href="{{ build_page_url(sign_id=None, user_id=None, cursor=None) }}">Show all signs and users</a>
  {% endif %}
{% endblock %}
{% block content %}
  {{ ui.filter_tabs("status", status_labels.items(), filters.status) }}
  {% call(contribution) ui.table(["Sign", "English", "Contributor", "Sent", "Note"], page.items, "No clips here.") %}
    {% set sign = signs[contribution.sign_id] %}
    <td><a href="{{ url_for('.show_contribution', contribution_id=contribution.id) }}">{{ ui.user_text(sign.text_ar) }}</a></td>
    <td>{{ ui.user_text(sign.text_en) }}</td>
    <td>{{ ui.user_link(contribution.user) }}</td>
    <td class="nowrap">{{ contribution.created_at | datetime }}</td>
    <td>
      {% if contribution.refusal or contribution.rejection_reason %}
        {{ ui.badge((contribution.refusal or contribution.rejection_reason) | label, "danger") }}
      {% elif contribution.dictionary_consent %}
        {{ ui.badge("May appear in the dictionary", "brand") }}
      {% endif %}
    </td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
