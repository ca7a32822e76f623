{% extends "layout.html" %}
{% block title %}Admins{% endblock %}
{% block actions %}
  {% call ui.confirm_button("Add an admin", url_for(".create_admin"), "An admin can open identity documents and recordings, and move money.", "primary") %}
    {{ ui.field("email", "Email", type="email") }}
  {% endcall %}
{% endblock %}
{% block content %}
  {% call(admin) ui.table(["Email", "Status", "Added", "Actions"], admins) %}
    <td>{{ admin.email }}</td>
    <td>
      {% if not admin.is_active %}{{ ui.badge("Disabled") }}
      {% elif admin.enrollment_deadline %}{{ ui.badge("Invited until " ~ admin.enrollment_deadline | datetime, "accent") }}
      {% else %}{{ ui.badge("Active", "success") }}{% endif %}
    </td>
    <td class="nowrap">{{ admin.created_at | datetime }}</td>
    <td>
      {% if admin.id == g.admin_session.admin_id %}
        <span class="secondary">You</span>
      {% else %}
        <div class="actions">
          {{ ui.confirm_button("Reset" if admin.is_active else "Enable", url_for(".reset_admin", admin_id=admin.id), admin.email ~ " is signed out, and sets up a new authenticator at the next sign-in.", "") }}
          {% if admin.is_active %}
            {{ ui.confirm_button("Disable", url_for(".disable_admin", admin_id=admin.id), admin.email ~ " is signed out and cannot sign in again.") }}
          {% endif %}
        </div>
      {% endif %}
    </td>
  {% endcall %}
{% endblock %}
