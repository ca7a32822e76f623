{% extends "layout.html" %}
{% block title %}{{ _("Disagreements") }}{% endblock %}
{% block content %}
  <p class="secondary">{{ _("Calls that only one side reported as connected, and visits where the user says that the interpreter did not come.") }}</p>
  {% call(booking) ui.table([_("Start"), _("User"), _("Provider"), _("Disagreement"), _("Kept")], page.items, _("Nothing to decide.")) %}
    <td class="nowrap"><a href="{{ url_for('.show_booking', booking_id=booking.id) }}">{{ booking.start_at | datetime }}</a></td>
    <td>{{ ui.user_link(booking.user) }}</td>
    <td>{{ ui.user_link(booking.provider) }}</td>
    <td>{{ ui.badge(booking.disagreement | label, "accent") }}</td>
    <td class="nowrap">{{ (booking.paid_amount - booking.refunded_amount) | money }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
