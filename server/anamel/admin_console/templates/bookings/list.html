{% extends "layout.html" %}
{% block title %}{{ _("Bookings") }}{% endblock %}
{% block content %}
  {{ ui.search_form(_("Name, phone, email, booking id or receipt number")) }}
  {{ ui.filter_notice() }}
  {{ ui.filter_tabs("status", [(None, _("All"))] + statuses | options, request.args.get("status")) }}
  {% call(booking) ui.table([_("Start"), _("User"), _("Provider"), _("Kind"), _("Status"), _("Paid"), _("Refunded")], page.items, _("No booking matches.")) %}
    <td class="nowrap"><a href="{{ url_for('.show_booking', booking_id=booking.id) }}">{{ booking.start_at | datetime }}</a></td>
    <td>{{ ui.user_link(booking.user) }}</td>
    <td>{{ ui.user_link(booking.provider) }}</td>
    <td>{{ _("Emergency") if booking.is_emergency else booking.mode | label }} · {{ booking.duration_min | minutes }}</td>
    <td>{{ ui.badge(booking.status | label, "brand" if booking.is_open else "neutral") }}</td>
    <td class="nowrap">{{ booking.paid_amount | money }}</td>
    <td class="nowrap">{{ booking.refunded_amount | money }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
