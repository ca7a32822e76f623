{% extends "layout.html" %}
{% block title %}Emergency minutes{% endblock %}
{% block content %}
  {{ ui.search_form("Find a user to grant minutes to") }}
  {% if is_search %}
    {% call(user) ui.table(["Name", "Phone", "Email", "Action"], page.items, "No user matches.") %}
      <td>{{ ui.user_link(user) }}</td>
      <td>{{ user.phone or "–" }}</td>
      <td>{{ user.email or "–" }}</td>
      <td><a class="button" href="{{ url_for('.show_minutes', user_id=user.id) }}">Grant minutes</a></td>
    {% endcall %}
  {% else %}
    {% include "emergency_minutes/grants.html" %}
  {% endif %}
  {{ ui.pagination(page) }}
{% endblock %}
