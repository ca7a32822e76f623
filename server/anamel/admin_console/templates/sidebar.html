{% set entries = list_navigation_entries() %}
{# A page that has no entry of its own marks the first entry of its blueprint. #}
{% set current_endpoints = entries | map(attribute="endpoint") | select("eq", request.endpoint) | list %}
{% for entry in entries if entry.endpoint.split(".")[0] == request.blueprint %}
  {% do current_endpoints.append(entry.endpoint) %}
{% endfor %}
<button class="button menu-button" popovertarget="menu">{{ _("Menu") }}</button>
<div id="menu" class="menu" popover>
  <nav aria-label="{{ _('Menu') }}">
    <a href="{{ url_for('overview.show_overview') }}" {% if request.blueprint == "overview" %}aria-current="page"{% endif %}>{{ _("Overview") }}</a>
    {% for entry in entries %}
      {% if loop.changed(entry.section) %}<span class="section">{{ _(entry.section) }}</span>{% endif %}
      {% set pending_count = count_pending_rows().get(entry.endpoint) %}
      <a href="{{ url_for(entry.endpoint) }}" {% if entry.endpoint == current_endpoints | first %}aria-current="page"{% endif %}>
        {{ _(entry.label) }} {% if pending_count %}{{ ui.badge(pending_count, "accent") }}{% endif %}
      </a>
    {% endfor %}
  </nav>
  <div class="account">
    <small>{{ ui.ltr_text(g.admin_session.admin.email) }}</small>
    {{ ui.form(url_for("sign_in.sign_out"), _("Sign out"), tone="plain") }}
    {{ ui.language_link() }}
  </div>
</div>
