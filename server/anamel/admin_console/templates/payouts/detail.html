{% extends "layout.html" %}
{% block title %}Earnings of {{ provider.name }}{% endblock %}
{% block actions %}
  {% if balance.amount > 0 %}
    {% call ui.confirm_button("Record payout", url_for(".record_payout", user_id=provider.id), "Transfer " ~ balance.amount | money ~ " at the bank first. Anamel funded " ~ balance.platform_funded_percent ~ "% of the gross amount.", "primary") %}
      <input type="hidden" name="expected_amount" value="{{ balance.amount }}">
      {{ ui.field("reference", "Bank reference", maxlength=100) }}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  <div class="grid">
    {{ ui.statistic(balance.platform_funded_amount | money, "Platform-funded, " ~ balance.platform_funded_percent ~ "% of gross") }}
    {{ ui.statistic(balance.gross_amount | money, "Gross, unpaid") }}
    {{ ui.statistic(balance.amount | money, "Unpaid balance") }}
  </div>
  <h2>Earnings</h2>
  {% with earnings = page.items %}{% include "payouts/earnings.html" %}{% endwith %}
  {{ ui.pagination(page) }}
  <h2>Latest payouts</h2>
  {% call(payout) ui.table(["Date", "Amount", "Bank reference"], payouts, "No payouts yet.") %}
    <td class="nowrap">{{ payout.created_at | datetime }}</td>
    <td class="nowrap">{{ payout.amount | money }}</td>
    <td>{{ ui.user_text(payout.reference) }}</td>
  {% endcall %}
{% endblock %}
