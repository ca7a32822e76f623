{% extends "layout.html" %}
{% block title %}Providers{% endblock %}
{% block content %}
  {{ ui.filter_tabs("status", status_options, status) }}
  {{ ui.search_form("Name") }}
  {% call(provider) ui.table(["Name", "Roles", "Sign languages", "Rating", "Applied"], page.items, "No " ~ status ~ " provider matches.") %}
    <td><a href="{{ url_for('.show_provider', provider_id=provider.user_id) }}">{{ ui.user_text(provider.name or "No name") }}</a></td>
    <td>{{ provider.kinds | map("label") | join(", ") }}</td>
    <td>{{ provider.sign_languages | map("label") | join(", ") }}</td>
    <td>{{ "%.1f (%d)" % (provider.rating_average, provider.rating_count) if provider.rating_count else "–" }}</td>
    <td class="nowrap">{{ provider.applied_at | datetime }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
