{% extends "layout.html" %}
{% block title %}{{ _("Course purchases of %(name)s", name=user.name or _("No name")) }}{% endblock %}
{% block content %}
  {% call(payment) ui.table([_("Date"), _("Receipt"), _("Course"), _("Teacher"), _("Amount"), _("Status")], page.items, _("This user has bought no course.")) %}
    <td class="nowrap">{{ payment.created_at | datetime }}</td>
    <td>{{ ui.ltr_text(payment.id | receipt_number) }}</td>
    <td>{{ ui.user_text(payment.title) }}</td>
    <td>{{ ui.user_link(payment.payee) }}</td>
    <td class="nowrap">{{ payment.amount | money }}</td>
    <td>
      {% if payment.refundable_amount %}
        {{ ui.confirm_button(_("Refund"), url_for(".refund_purchase", payment_id=payment.id), _("The learner gets back %(amount)s and loses the course, with their progress, clips and messages. The teacher's earning is taken back. A certificate stays.", amount=payment.refundable_amount | money)) }}
      {% else %}
        {{ ui.badge(payment.status | label) }}
      {% endif %}
    </td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
