{% extends "layout.html" %}
{% block title %}Access log{{ " of one user" if is_filtered }}{% endblock %}
{% block actions %}
  {% if is_filtered %}<a class="button" href="{{ url_for('.list_entries') }}">Show all</a>{% endif %}
{% endblock %}
{% block content %}
  {% include "access_log/table.html" %}
  {{ ui.pagination(page) }}
{% endblock %}
