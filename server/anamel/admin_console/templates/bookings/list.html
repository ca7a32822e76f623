{% extends "layout.html" %}
{% block title %}Bookings{% endblock %}
{% block content %}
  {{ ui.search_form("Name, phone, email, booking id or receipt number") }}
  {% set options = [(None, "All")] %}
  {% for status in statuses %}{% do options.append((status.value, status | label)) %}{% endfor %}
  {{ ui.filter_tabs("status", options, request.args.get("status")) }}
  {% call(booking) ui.table(["Start", "User", "Provider", "Kind", "Status", "Paid", "Refunded"], page.items, "No booking matches.") %}
    <td class="nowrap"><a href="{{ url_for('.show_booking', booking_id=booking.id) }}">{{ booking.start_at | datetime }}</a></td>
    <td>{{ ui.user_link(booking.user) }}</td>
    <td>{{ ui.user_link(booking.provider) }}</td>
    <td>{{ "Emergency" if booking.is_emergency else booking.mode | label }}, {{ booking.duration_min }} min</td>
    <td>{{ ui.badge(booking.status | label, "brand" if booking.is_open else "neutral") }}</td>
    <td class="nowrap">{{ booking.paid_amount | money }}</td>
    <td class="nowrap">{{ booking.refunded_amount | money }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
