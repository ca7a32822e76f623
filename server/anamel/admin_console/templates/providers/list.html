{% extends "layout.html" %}
{% block title %}{{ _("Providers") }}{% endblock %}
{% block content %}
  {{ ui.filter_tabs("status", statuses | options, status) }}
  {{ ui.search_form(_("Name")) }}
  {% call(provider) ui.table([_("Name"), _("Roles"), _("Sign languages"), _("Rating"), _("Applied")], page.items, _("No provider matches.")) %}
    <td><a href="{{ url_for('.show_provider', provider_id=provider.user_id) }}">{{ ui.user_text(provider.name or _("No name")) }}</a></td>
    <td>{{ provider.kinds | map("label") | enumeration }}</td>
    <td>{{ provider.sign_languages | map("label") | enumeration }}</td>
    <td>{{ "%.1f (%d)" % (provider.rating_average, provider.rating_count) if provider.rating_count else "–" }}</td>
    <td class="nowrap">{{ provider.applied_at | datetime }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
