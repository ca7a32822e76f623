{% extends "layout.html" %}
{% block title %}{{ _("Emergency minutes of %(name)s", name=user.name or _("No name")) }}{% endblock %}
{% block content %}
  <div class="statistics">
    {{ ui.statistic(offers.monthly_minutes_left, _("Monthly minutes left")) }}
    {{ ui.statistic(offers.granted_minutes_left, _("Granted minutes left")) }}
  </div>
  <section class="card">
    {% call ui.form(url_for(".grant_minutes", user_id=user.id), _("Grant minutes")) %}
      {{ ui.field("minutes", _("Minutes"), 10, type="number", min=1, max=max_minutes, hint=_("Granted minutes do not expire, and are used after the monthly ones.")) }}
      {{ ui.field("reason", _("Reason"), maxlength=300) }}
    {% endcall %}
  </section>
  {% include "emergency_minutes/grants.html" %}
  {{ ui.pagination(page) }}
{% endblock %}
