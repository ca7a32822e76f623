{% extends "layout.html" %}
{% block title %}Users{% endblock %}
{% block content %}
  {{ ui.search_form("Name, phone, email or id") }}
  {% call(user) ui.table(["Name", "Role", "Phone", "Email", "Joined"], page.items, "No user matches.") %}
    <td>{{ ui.user_link(user) }}</td>
    <td>{{ ui.badge(user.role | label, "brand" if user.role == "provider" else "neutral") }}</td>
    <td>{{ user.phone or "–" }}</td>
    <td>{{ user.email or "–" }}</td>
    <td class="nowrap">{{ user.created_at | datetime }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
