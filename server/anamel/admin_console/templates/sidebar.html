{% set entries = list_navigation_entries() %}
{# A page that has no entry of its own marks the first entry of its blueprint. #}
{% set current_endpoints = entries | map(attribute="endpoint") | select("eq", request.endpoint) | list %}
{% for entry in entries if entry.endpoint.split(".")[0] == request.blueprint %}
  {% do current_endpoints.append(entry.endpoint) %}
{% endfor %}
<nav aria-label="Console">
  <a href="{{ url_for('overview.show_overview') }}" {% if request.blueprint == "overview" %}aria-current="page"{% endif %}>Overview</a>
  {% for entry in entries %}
    {% if loop.changed(entry.section) %}<span class="section">{{ entry.section }}</span>{% endif %}
    {% set pending_count = entry.count_pending and entry.count_pending() %}
    <a href="{{ url_for(entry.endpoint) }}" {% if entry.endpoint == current_endpoints | first %}aria-current="page"{% endif %}>
      {{ entry.label }} {% if pending_count %}{{ ui.badge(pending_count, "accent") }}{% endif %}
    </a>
  {% endfor %}
</nav>
<div class="account">
  <small>{{ g.admin_session.admin.email }}</small>
  {{ ui.form(url_for("sign_in.sign_out"), "Sign out", tone="") }}
</div>
