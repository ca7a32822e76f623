{% extends "layout.html" %}
{% block title %}{{ _("Refunds") }}{% endblock %}
{% block content %}
  {{ ui.filter_tabs("status", statuses | options, status) }}
  {% call(refund) ui.table([_("Date"), _("For"), _("Amount"), _("Reason"), _("Gateway payment"), _("Status")], page.items, _("No refunds here. Start a refund from its booking or its course purchase.")) %}
    <td class="nowrap">{{ refund.created_at | datetime }}</td>
    <td>
      {% if refund.payment.kind == "course" %}
        {{ ui.user_text(refund.payment.title) }}
      {% else %}
        <a href="{{ url_for('bookings.show_booking', booking_id=refund.payment.subject_id) }}">{{ refund.payment.kind | label }}</a>
      {% endif %}
    </td>
    <td class="nowrap">{{ refund.amount | money }}</td>
    <td>{{ refund.reason | label }}</td>
    <td><small>{{ refund.payment.intent_id }}</small></td>
    <td>
      {% if status == "failed" %}
        {{ ui.confirm_button(_("Retry"), url_for(".retry_refund", refund_id=refund.id), _("The gateway or the bank refused this refund. Read the reason in the gateway's dashboard, then send it again."), "primary") }}
      {% else %}
        {{ ui.badge(status | label, "success" if status == "succeeded" else "accent") }}
      {% endif %}
    </td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
