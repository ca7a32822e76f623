{% import "macros.html" as ui %}
{% call(entry) ui.table([_("Time in Dubai"), _("Admin"), _("Action"), _("User"), _("Subject")], page.items, _("No access is recorded.")) %}
  <td class="nowrap">{{ entry.created_at | datetime }}</td>
  <td>{{ ui.ltr_text(entry.admin.email) }}</td>
  <td>{{ _(entry.action) }}</td>
  <td>{{ ui.user_link(entry.user) if entry.user else "–" }}</td>
  <td><code>{{ entry.subject_id or "–" }}</code></td>
{% endcall %}
