{% extends "layout.html" %}
{% block title %}{{ _("Admins") }}{% endblock %}
{% block actions %}
  {% call ui.confirm_button(_("Add an admin"), url_for(".create_admin"), _("An admin can open identity documents and recordings, and move money."), "primary") %}
    {{ ui.field("email", _("Email"), type="email") }}
  {% endcall %}
{% endblock %}
{% block content %}
  {% call(admin) ui.table([_("Email"), _("Status"), _("Added"), _("Actions")], admins) %}
    <td>{{ ui.ltr_text(admin.email) }}</td>
    <td>
      {% if not admin.is_active %}{{ ui.badge(_("Disabled")) }}
      {% elif admin.enrollment_deadline %}{{ ui.badge(_("Invited until %(time)s", time=admin.enrollment_deadline | datetime), "accent") }}
      {% else %}{{ ui.badge(_("Active"), "success") }}{% endif %}
    </td>
    <td class="nowrap">{{ admin.created_at | datetime }}</td>
    <td>
      {% if admin.id == g.admin_session.admin_id %}
        <span class="secondary">{{ _("You") }}</span>
      {% else %}
        <div class="actions">
          {{ ui.confirm_button(_("Reset") if admin.is_active else _("Enable"), url_for(".reset_admin", admin_id=admin.id), _("%(email)s is signed out, and sets up a new authenticator at the next sign-in.", email=ui.ltr_text(admin.email)), "") }}
          {% if admin.is_active %}
            {{ ui.confirm_button(_("Disable"), url_for(".disable_admin", admin_id=admin.id), _("%(email)s is signed out and cannot sign in again.", email=ui.ltr_text(admin.email))) }}
          {% endif %}
        </div>
      {% endif %}
    </td>
  {% endcall %}
{% endblock %}
