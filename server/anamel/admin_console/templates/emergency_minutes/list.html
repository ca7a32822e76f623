{% extends "layout.html" %}
{% block title %}{{ _("Emergency minutes") }}{% endblock %}
{% block content %}
  {{ ui.search_form(_("Find a user to grant minutes to")) }}
  {% if is_search %}
    {{ ui.user_picker(page, "emergency_minutes.show_minutes", _("Grant minutes")) }}
  {% else %}
    {% include "emergency_minutes/grants.html" %}
    {{ ui.pagination(page) }}
  {% endif %}
{% endblock %}
