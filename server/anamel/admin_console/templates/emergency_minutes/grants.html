{% call(grant) ui.table([_("Date"), _("User"), _("Minutes"), _("Reason")], page.items, _("No grants yet.")) %}
  <td class="nowrap">{{ grant.created_at | datetime }}</td>
  <td>{{ ui.user_link(grant.user) }}</td>
  <td>{{ grant.minutes }}</td>
  <td>{{ ui.user_text(grant.reason) }}</td>
{% endcall %}
