{% extends "layout.html" %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block content %}
  <h2>{{ _("Waiting for the team") }}</h2>
  <div class="statistics">
    {% for entry in list_navigation_entries() if entry.queue %}
      {{ ui.statistic("{:,}".format(count_pending_rows()[entry.endpoint]), _(entry.queue.label), url_for(entry.endpoint)) }}
    {% endfor %}
  </div>
  <h2>{{ _("People") }}</h2>
  <div class="statistics">
    {{ ui.statistic("{:,}".format(counts.total), _("Users"), url_for("users.list_users")) }}
    {{ ui.statistic("{:,}".format(counts.new), _("Joined in the last 7 days")) }}
    {{ ui.statistic("{:,}".format(counts.providers), _("Interpreters and teachers")) }}
  </div>
  <h2>{{ _("Latest admin activity") }}</h2>
  {% with page = log %}{% include "access_log/table.html" %}{% endwith %}
{% endblock %}
