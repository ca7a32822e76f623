{% extends "layout.html" %}
{% block title %}{{ _("Check your email") }}{% endblock %}
{% block content %}
  <p>{{ _("If %(email)s belongs to an admin, a six-digit code is on its way.", email=ui.ltr_text(email)) }}</p>
  {% call ui.form(url_for(".verify_email_code"), _("Continue")) %}
    {{ ui.field("code", _("Email code"), inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  {% endcall %}
  <a href="{{ url_for('.show_email_form') }}">{{ _("Request another code") }}</a>
  <small>{{ _("Wait 30 seconds between two requests.") }}</small>
{% endblock %}
