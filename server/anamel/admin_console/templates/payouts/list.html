{% extends "layout.html" %}
{% block title %}{{ _("Payouts") }}{% endblock %}
{% block content %}
  <p class="secondary">{{ _("The platform-funded share is what users did not pay: discounts and free minutes. Check a high share before you transfer.") }}</p>
  {% call(provider) ui.table([_("Provider"), _("Platform-funded"), _("Gross"), _("Unpaid balance"), _("Action")], page.items, _("Every provider is paid.")) %}
    {% set balance = balances[provider.id] %}
    <td>{{ ui.user_link(provider) }}</td>
    <td class="nowrap">{{ balance.platform_funded_amount | money }} ({{ balance.platform_funded_percent }}%)</td>
    <td class="nowrap">{{ balance.gross_amount | money }}</td>
    <td class="nowrap"><strong>{{ balance.amount | money }}</strong></td>
    <td><a class="button" href="{{ url_for('.show_balance', user_id=provider.id) }}">{{ _("Review") }}</a></td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
