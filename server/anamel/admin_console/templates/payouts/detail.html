{% extends "layout.html" %}
{% block title %}{{ _("Earnings of %(name)s", name=provider.name) }}{% endblock %}
{% block actions %}
  {% if balance.amount > 0 %}
    {% call ui.confirm_button(_("Record payout"), url_for(".record_payout", user_id=provider.id), _("Transfer %(amount)s at the bank first. Anamel funded %(percent)s%% of the gross amount.", amount=balance.amount | money, percent=balance.platform_funded_percent), "primary") %}
      <input type="hidden" name="expected_amount" value="{{ balance.amount }}">
      {{ ui.field("reference", _("Bank reference"), maxlength=100) }}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  <div class="statistics">
    {{ ui.statistic(balance.platform_funded_amount | money, _("Platform-funded, %(percent)s%% of gross", percent=balance.platform_funded_percent)) }}
    {{ ui.statistic(balance.gross_amount | money, _("Gross, unpaid")) }}
    {{ ui.statistic(balance.amount | money, _("Unpaid balance")) }}
  </div>
  <h2>{{ _("Earnings") }}</h2>
  {% with earnings = page.items %}{% include "payouts/earnings.html" %}{% endwith %}
  {{ ui.pagination(page) }}
  <h2>{{ _("Latest payouts") }}</h2>
  {% call(payout) ui.table([_("Date"), _("Amount"), _("Bank reference")], payouts, _("No payouts yet.")) %}
    <td class="nowrap">{{ payout.created_at | datetime }}</td>
    <td class="nowrap">{{ payout.amount | money }}</td>
    <td>{{ ui.user_text(payout.reference) }}</td>
  {% endcall %}
{% endblock %}
