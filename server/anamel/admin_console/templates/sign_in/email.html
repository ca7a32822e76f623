{% extends "layout.html" %}
{% block title %}{{ _("Sign in") }}{% endblock %}
{% block content %}
  <p>{{ _("For the Anamel team. We will email you a code.") }}</p>
  {% call ui.form(url_for(".request_email_code"), _("Send the code")) %}
    {{ ui.field("email", _("Email"), type="email", autocomplete="username", autofocus="") }}
  {% endcall %}
{% endblock %}
