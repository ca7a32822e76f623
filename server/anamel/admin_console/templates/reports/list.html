{% extends "layout.html" %}
{% block title %}{{ _("Reports") }}{% endblock %}
{% block content %}
  {{ ui.filter_tabs("state", [("open", _("Open")), ("resolved", _("Resolved"))], state) }}
  {% call(report) ui.table([_("Received"), _("About"), _("From"), _("Reason"), _("Details"), _("Actions")], page.items, _("No reports here.")) %}
    <td class="nowrap">{{ report.created_at | datetime }}</td>
    <td>{{ ui.user_link(report.reported_user) }}</td>
    <td>{{ ui.user_link(report.reporter) }}</td>
    <td>{{ ui.badge(report.reason | label, "danger") }}</td>
    <td>{{ ui.user_text(report.details) }}</td>
    <td>
      <div class="actions">
        {% if report.reported_user.role == "provider" %}<a href="{{ url_for('providers.show_provider', provider_id=report.reported_id) }}">{{ _("Provider") }}</a>{% endif %}
        {% if report.booking_id %}<a href="{{ url_for('recordings.show_session', booking_id=report.booking_id) }}">{{ _("Session") }}</a>{% endif %}
        {% if not report.resolved_at %}
          {{ ui.confirm_button(_("Resolve"), url_for(".resolve_report", report_id=report.id), _("The report moves to the resolved list."), "primary") }}
        {% endif %}
      </div>
    </td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
