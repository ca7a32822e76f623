{% extends "layout.html" %}
{% block title %}{{ _("Access log") }}{% endblock %}
{% block content %}
  {{ ui.filter_notice() }}
  {% include "access_log/table.html" %}
  {{ ui.pagination(page) }}
{% endblock %}
