{% extends "layout.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <p>For the Anamel team. We will email you a code.</p>
  {% call ui.form(url_for(".request_email_code"), "Send the code") %}
    {{ ui.field("email", "Email", type="email", autocomplete="username", autofocus="") }}
  {% endcall %}
{% endblock %}
