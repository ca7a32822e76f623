{% extends "layout.html" %}
{% block title %}{{ _("Page not found") if status == 404 else _("Something went wrong") }}{% endblock %}
{% block content %}
  {{ ui.empty_state(message) }}
  <div class="actions"><a class="button" href="{{ url_for('overview.show_overview') }}">{{ _("Go to the overview") }}</a></div>
{% endblock %}
