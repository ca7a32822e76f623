{% call(grant) ui.table(["Date", "User", "Minutes", "Reason"], page.items, "No grants yet.") %}
  <td class="nowrap">{{ grant.created_at | datetime }}</td>
  <td>{{ ui.user_link(grant.user) }}</td>
  <td>{{ grant.minutes }}</td>
  <td>{{ ui.user_text(grant.reason) }}</td>
{% endcall %}
