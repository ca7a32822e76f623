{% extends "layout.html" %}
{% block title %}Recordings{% endblock %}
{% block content %}
  <p class="secondary">Sessions that both sides agreed to store. Opening one is written to the access log.</p>
  {% call(recording) ui.table(["Started", "User", "Interpreter", "Camera", "Length", "Session"], page.items, "No recordings.") %}
    <td class="nowrap">{{ recording.started_at | datetime }}</td>
    <td>{{ ui.user_link(recording.booking.user) }}</td>
    <td>{{ ui.user_link(recording.booking.provider) }}</td>
    <td>{{ "User" if recording.media.owner_id == recording.booking.user_id else "Interpreter" }}</td>
    <td>{{ "%d:%02d" % (recording.media.duration_ms // 60000, recording.media.duration_ms // 1000 % 60) }}</td>
    <td><a href="{{ url_for('.show_session', booking_id=recording.booking_id) }}">Open</a></td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
