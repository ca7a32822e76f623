{% extends "layout.html" %}
{% block title %}Overview{% endblock %}
{% block content %}
  <h2>Waiting for the team</h2>
  <div class="grid">
    {% for entry in list_navigation_entries() if entry.count_pending %}
      {{ ui.statistic(entry.count_pending(), entry.label, url_for(entry.endpoint)) }}
    {% endfor %}
  </div>
  <h2>People</h2>
  <div class="grid">
    {{ ui.statistic("{:,}".format(counts.users), "Users", url_for("users.list_users")) }}
    {{ ui.statistic("{:,}".format(counts.new), "Joined in the last 7 days") }}
    {{ ui.statistic("{:,}".format(counts.providers), "Interpreters and teachers") }}
  </div>
  <h2>Latest admin activity</h2>
  {% with page = log %}{% include "access_log/table.html" %}{% endwith %}
{% endblock %}
