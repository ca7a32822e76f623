{% extends "layout.html" %}
{% set kept_amount = booking.paid_amount - booking.refunded_amount %}
{% set is_disputed = booking.disagreement and not booking.resolved_at %}
{% block title %}{{ _("Booking: %(kind)s", kind=_("Emergency") if booking.is_emergency else booking.mode | label) }}{% endblock %}
{% block actions %}
  {% if is_disputed %}
    {{ ui.confirm_button(_("Close without a refund"), url_for(".resolve_disagreement", booking_id=booking.id), _("The charge and the provider's earning stay as they are."), "primary") }}
  {% endif %}
  {% if not booking.is_open and kept_amount > 0 %}
    {% call ui.confirm_button(_("Refund a part"), url_for(".refund_in_part", booking_id=booking.id), _("Anamel bears this refund; the provider keeps the earning.")) %}
      <input type="hidden" name="expected_refunded_amount" value="{{ booking.refunded_amount }}">
      {{ ui.field("amount", _("Amount in AED"), hint=_("At most %(amount)s", amount=kept_amount | money), inputmode="decimal") }}
    {% endcall %}
  {% endif %}
  {% if booking.status not in ("refunded", "failed") %}
    {% call ui.confirm_button(_("Refund in full"), url_for(".refund_in_full", booking_id=booking.id), _("The user gets back %(amount)s, the discount and any free minutes. An open booking is cancelled.", amount=kept_amount | money)) %}
      {% if booking.provider_earning %}
        {{ ui.field("reverses_earning", _("Also take back the provider's %(amount)s", amount=booking.provider_earning | money), type="checkbox") }}
      {% endif %}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  {% if is_disputed %}<p class="notice accent">{{ _("Disagreement") }}: {{ booking.disagreement | label }}</p>{% endif %}
  <div class="columns">
    <section class="card">
      {{ ui.details([
        (_("Status"), ui.badge(booking.status | label, "brand" if booking.is_open else "neutral")),
        (_("End reason"), booking.end_reason | label if booking.end_reason else None),
        (_("User"), ui.user_link(booking.user)),
        (_("Provider"), ui.user_link(booking.provider)),
        (_("Start"), booking.start_at | datetime),
        (_("Prepaid minutes"), booking.duration_min),
        (_("Billed minutes"), booking.billed_minutes),
        (_("Rate per minute"), booking.rate_per_minute | money),
        (_("Address"), ui.user_text(booking.address)),
        (_("Rating"), booking.rating),
        (_("Id"), ui.ltr_text(booking.id)),
      ]) }}
    </section>
    <section class="card">
      {% set events = [
        (_("Created"), booking.created_at),
        (_("Payment received"), booking.paid_at),
        (_("User joined"), booking.user_joined_at),
        (_("Provider joined"), booking.provider_joined_at),
        (_("User connected"), booking.user_connected_at),
        (_("Provider connected"), booking.provider_connected_at),
        (_("Disconnected"), booking.disconnected_at),
        (_("End"), booking.ended_at),
        (_("Decided by an admin"), booking.resolved_at),
      ] %}
      <dl class="details">
        {% for name, time in events if time %}<dt>{{ name }}</dt><dd>{{ time | datetime }}</dd>{% endfor %}
      </dl>
    </section>
  </div>
  {% if booking.connected_at %}
    <div class="actions"><a class="button" href="{{ url_for('recordings.show_session', booking_id=booking.id) }}">{{ _("Recordings") }}</a></div>
  {% endif %}
  <h2>{{ _("Payments") }}</h2>
  {% call(payment) ui.table([_("Receipt"), _("Kind"), _("Full price"), _("Free minutes"), _("Discount"), _("Amount"), _("Status"), _("Refunds")], payments) %}
    <td>{{ payment.id | receipt_number }}<br><small class="secondary">{{ payment.intent_id or "" }}</small></td>
    <td>{{ payment.kind | label }}</td>
    <td class="nowrap">{{ payment.price_full | money }}</td>
    <td>{{ payment.emergency_minutes }}</td>
    <td class="nowrap">{{ payment.discount | money }}</td>
    <td class="nowrap">{{ payment.amount | money }}</td>
    <td>{{ ui.badge(payment.status | label) }}</td>
    <td>{% for refund in payment.refunds %}{{ refund.amount | money }} · {{ refund.reason | label }} · {{ refund.status | label }}<br>{% else %}–{% endfor %}</td>
  {% endcall %}
  {% if earnings %}
    <h2>{{ _("Provider's earning") }}</h2>
    {% include "payouts/earnings.html" %}
  {% endif %}
{% endblock %}
