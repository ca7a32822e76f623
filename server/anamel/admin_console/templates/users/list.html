{% extends "layout.html" %}
{% block title %}{{ _("Users") }}{% endblock %}
{% block content %}
  {{ ui.search_form(_("Name, phone, email or id")) }}
  {% call(user) ui.table([_("Name"), _("Role"), _("Phone"), _("Email"), _("Joined")], page.items, _("No user matches.")) %}
    <td>{{ ui.user_link(user) }}</td>
    <td>{{ ui.badge(user.role | label, "brand" if user.role == "provider" else "neutral") }}</td>
    <td>{{ ui.ltr_text(user.phone) }}</td>
    <td>{{ ui.ltr_text(user.email) }}</td>
    <td class="nowrap">{{ user.created_at | datetime }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
