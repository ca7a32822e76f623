{% extends "layout.html" %}
{% set kept_amount = booking.paid_amount - booking.refunded_amount %}
{% set is_disputed = booking.disagreement and not booking.resolved_at %}
{% block title %}{{ "Emergency" if booking.is_emergency else booking.mode | label }} booking{% endblock %}
{% block actions %}
  {% if is_disputed %}
    {{ ui.confirm_button("Close without a refund", url_for(".resolve_disagreement", booking_id=booking.id), "The charge and the provider's earning stay as they are.", "primary") }}
  {% endif %}
  {% if not booking.is_open and kept_amount > 0 %}
    {% call ui.confirm_button("Refund a part", url_for(".refund_in_part", booking_id=booking.id), "Anamel bears this refund; the provider keeps the earning.") %}
      <input type="hidden" name="expected_refunded_amount" value="{{ booking.refunded_amount }}">
      {{ ui.field("amount", "Amount in AED", hint="At most " ~ kept_amount | money, inputmode="decimal") }}
    {% endcall %}
  {% endif %}
  {% if booking.status not in ("refunded", "failed") %}
    {% call ui.confirm_button("Refund in full", url_for(".refund_in_full", booking_id=booking.id), "The user gets back " ~ kept_amount | money ~ ", the discount and any free minutes. An open booking is cancelled.") %}
      {% if booking.provider_earning %}
        {{ ui.field("reverses_earning", "Also take back the provider's " ~ booking.provider_earning | money, type="checkbox") }}
      {% endif %}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  {% if is_disputed %}<p class="notice accent">Disagreement: {{ booking.disagreement | label | lower }}.</p>{% endif %}
  <div class="columns">
    <section class="card">
      {{ ui.details([
        ("Status", ui.badge(booking.status | label, "brand" if booking.is_open else "neutral")),
        ("End reason", booking.end_reason | label if booking.end_reason else None),
        ("User", ui.user_link(booking.user)),
        ("Provider", ui.user_link(booking.provider)),
        ("Start", booking.start_at | datetime),
        ("Prepaid minutes", booking.duration_min),
        ("Billed minutes", booking.billed_minutes),
        ("Rate per minute", booking.rate_per_minute | money),
        ("Address", ui.user_text(booking.address)),
        ("Rating", booking.rating),
        ("Id", booking.id),
      ]) }}
    </section>
    <section class="card">
      {% set events = [] %}
      {% for name in ("created", "paid", "user_joined", "provider_joined", "user_connected", "provider_connected", "disconnected", "ended", "resolved") %}
        {% set time = booking[name ~ "_at"] %}
        {% do events.append((name | label, time | datetime if time else None)) %}
      {% endfor %}
      {{ ui.details(events) }}
    </section>
  </div>
  <h2>Payments</h2>
  {% call(payment) ui.table(["Receipt", "Kind", "Full price", "Free minutes", "Discount", "Amount", "Status", "Refunds"], payments) %}
    <td>{{ (payment.id | string)[:8] | upper }}<br><small class="secondary">{{ payment.intent_id or "" }}</small></td>
    <td>{{ payment.kind | label }}</td>
    <td class="nowrap">{{ payment.price_full | money }}</td>
    <td>{{ payment.emergency_minutes }}</td>
    <td class="nowrap">{{ payment.discount | money }}</td>
    <td class="nowrap">{{ payment.amount | money }}</td>
    <td>{{ ui.badge(payment.status | label) }}</td>
    <td>{% for refund in payment.refunds %}{{ refund.amount | money }}: {{ refund.reason | label | lower }}, {{ refund.status }}<br>{% else %}–{% endfor %}</td>
  {% endcall %}
  {% if earnings %}
    <h2>Provider's earning</h2>
    {% include "payouts/earnings.html" %}
  {% endif %}
{% endblock %}
