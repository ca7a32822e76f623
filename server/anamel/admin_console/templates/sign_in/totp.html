{% extends "layout.html" %}
{% block title %}{{ _("Set up your authenticator") if enrollment else _("Open your authenticator") }}{% endblock %}
{% block content %}
  {% if enrollment %}
    <p>{{ _("Scan this with an authenticator app, or type the key into it.") }}</p>
    <figure class="enrollment">
      <img src="{{ enrollment.image }}" alt="{{ _('QR code for an authenticator app') }}">
      <figcaption><code>{{ enrollment.secret }}</code></figcaption>
    </figure>
  {% endif %}
  {% call ui.form(url_for(".verify_totp"), _("Sign in")) %}
    {{ ui.field("code", _("Authenticator code"), inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  {% endcall %}
{% endblock %}
