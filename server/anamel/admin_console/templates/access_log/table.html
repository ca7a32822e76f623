{% import "macros.html" as ui %}
{% call(entry) ui.table(["Time in Dubai", "Admin", "Action", "User", "Subject"], page.items, "No access is recorded.") %}
  <td class="nowrap">{{ entry.created_at | datetime }}</td>
  <td>{{ entry.admin.email }}</td>
  <td>{{ entry.action }}</td>
  <td>{{ ui.user_link(entry.user) if entry.user else "–" }}</td>
  <td><code>{{ entry.subject_id or "–" }}</code></td>
{% endcall %}
