{% extends "layout.html" %}
{% block title %}{{ "Set up your authenticator" if enrollment else "Open your authenticator" }}{% endblock %}
{% block content %}
  {% if enrollment %}
    <p>Scan this with an authenticator app, or type the key into it.</p>
    <figure class="enrollment">
      <img src="{{ enrollment.image }}" alt="QR code for an authenticator app">
      <figcaption><code>{{ enrollment.secret }}</code></figcaption>
    </figure>
  {% endif %}
  {% call ui.form(url_for(".verify_totp"), "Sign in") %}
    {{ ui.field("code", "Authenticator code", inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  {% endcall %}
{% endblock %}
