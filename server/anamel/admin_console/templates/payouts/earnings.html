{% call(earning) ui.table([_("Date"), _("For"), _("Platform-funded"), _("Gross"), _("Commission"), _("Earned"), _("Payout")], earnings, _("No earnings yet.")) %}
  <td class="nowrap">{{ earning.created_at | datetime }}</td>
  <td>
    {% if earning.kind == "course" %}
      {{ ui.user_text(earning.title) }}
    {% else %}
      <a href="{{ url_for('bookings.show_booking', booking_id=earning.subject_id) }}">{{ earning.kind | label }}</a>
    {% endif %}
  </td>
  <td class="nowrap">{{ earning.platform_funded_amount | money }}</td>
  <td class="nowrap">{{ earning.gross_amount | money }}</td>
  <td class="nowrap">{{ earning.commission | money }}</td>
  <td class="nowrap">{{ earning.amount | money }}</td>
  <td>{{ ui.badge(_("Paid out"), "success") if earning.payout_id else ui.badge(_("Unpaid"), "accent") }}</td>
{% endcall %}
