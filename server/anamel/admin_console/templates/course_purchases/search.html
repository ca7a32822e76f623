{% extends "layout.html" %}
{% block title %}{{ _("Course purchases") }}{% endblock %}
{% block content %}
  {{ ui.search_form(_("Name, phone, email or id")) }}
  {% if page %}
    {{ ui.user_picker(page, "course_purchases.list_purchases", _("Show purchases")) }}
  {% else %}
    {{ ui.empty_state(_("Find the learner to see and refund their courses.")) }}
  {% endif %}
{% endblock %}
