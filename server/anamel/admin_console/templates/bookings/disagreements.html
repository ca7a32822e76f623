{% extends "layout.html" %}
{% block title %}Disagreements{% endblock %}
{% block content %}
  <p class="secondary">Calls that only one side reported as connected, and visits where the user says that the interpreter did not come.</p>
  {% call(booking) ui.table(["Start", "User", "Provider", "Disagreement", "Kept"], page.items, "Nothing to decide.") %}
    <td class="nowrap"><a href="{{ url_for('.show_booking', booking_id=booking.id) }}">{{ booking.start_at | datetime }}</a></td>
    <td>{{ ui.user_link(booking.user) }}</td>
    <td>{{ ui.user_link(booking.provider) }}</td>
    <td>{{ ui.badge(booking.disagreement | label, "accent") }}</td>
    <td class="nowrap">{{ (booking.paid_amount - booking.refunded_amount) | money }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
