{% extends "layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  {{ ui.empty_state(message) }}
  <div class="actions"><a class="button" href="{{ url_for('overview.show_overview') }}">Go to the overview</a></div>
{% endblock %}
