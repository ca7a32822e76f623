{% extends "layout.html" %}
{% block title %}{{ _("Recordings") }}{% endblock %}
{% block content %}
  <p class="secondary">{{ _("Sessions that both sides agreed to store. Opening one is written to the access log.") }}</p>
  {{ ui.filter_notice() }}
  {% call(recording) ui.table([_("Started"), _("User"), _("Interpreter"), _("Camera"), _("Length"), _("Session")], page.items, _("No recordings.")) %}
    <td class="nowrap">{{ recording.started_at | datetime }}</td>
    <td>{{ ui.user_link(recording.booking.user) }}</td>
    <td>{{ ui.user_link(recording.booking.provider) }}</td>
    <td>{{ _("User") if recording.media.owner_id == recording.booking.user_id else _("Interpreter") }}</td>
    <td>{{ "%d:%02d" % (recording.media.duration_ms // 60000, recording.media.duration_ms // 1000 % 60) }}</td>
    <td><a href="{{ url_for('.show_session', booking_id=recording.booking_id) }}">{{ _("Watch") }}</a></td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
