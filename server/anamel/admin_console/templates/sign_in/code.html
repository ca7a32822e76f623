{% extends "layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
  <p>If {{ email }} belongs to an admin, a six-digit code is on its way.</p>
  {% call ui.form(url_for(".verify_email_code"), "Continue") %}
    {{ ui.field("code", "Email code", inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  {% endcall %}
  <p><a href="{{ url_for('.show_email_form') }}">Request another code</a>, at least 30 seconds after the last.</p>
{% endblock %}
