{% extends "layout.html" %}
{% block title %}Emergency minutes of {{ user.name }}{% endblock %}
{% block content %}
  <div class="grid">
    {{ ui.statistic(offers.monthly_minutes_left, "Monthly minutes left") }}
    {{ ui.statistic(offers.granted_minutes_left, "Granted minutes left") }}
  </div>
  <section class="card">
    {% call ui.form(url_for(".grant_minutes", user_id=user.id), "Grant minutes") %}
      {{ ui.field("minutes", "Minutes", 10, type="number", min=1, max=max_minutes, hint="Granted minutes do not expire, and are used after the monthly ones.") }}
      {{ ui.field("reason", "Reason", maxlength=300) }}
    {% endcall %}
  </section>
  {% include "emergency_minutes/grants.html" %}
  {{ ui.pagination(page) }}
{% endblock %}
