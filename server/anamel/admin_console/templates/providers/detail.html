{% extends "layout.html" %}
{% block title %}{{ provider.name or _("No name") }}{% endblock %}
{% block actions %}
  {% set approve_url = url_for(".approve_provider", provider_id=provider.user_id) %}
  {% set reason_hint = _("The provider reads this in the app, whose language is %(language)s.", language=provider.user.language | language) %}
  {% if provider.status == "pending" %}
    {{ ui.confirm_button(_("Approve"), approve_url, _("Users will see this provider as verified. Check the name against the ID document first."), "primary") }}
    {% call ui.confirm_button(_("Reject"), url_for(".reject_provider", provider_id=provider.user_id), _("The applicant can apply again.")) %}
      {{ ui.field("reason", _("Reason"), type="textarea", hint=reason_hint, maxlength=500) }}
    {% endcall %}
  {% elif provider.status == "approved" %}
    {% call ui.confirm_button(_("Suspend"), url_for(".suspend_provider", provider_id=provider.user_id), _("The provider is unlisted, and every open booking is refunded in full.")) %}
      {{ ui.field("reason", _("Reason"), type="textarea", hint=reason_hint, maxlength=500) }}
    {% endcall %}
  {% elif provider.status == "suspended" %}
    {{ ui.confirm_button(_("Reinstate"), approve_url, _("The provider is listed again."), "primary") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% set tones = {"pending": "accent", "approved": "success"} %}
  <section class="card">
    {{ ui.details([
      (_("Status"), ui.badge(provider.status | label, tones.get(provider.status, "danger"))),
      (_("Reason"), ui.user_text(provider.status_reason)),
      (_("Account"), ui.user_link(provider.user)),
      (_("Roles"), provider.kinds | map("label") | enumeration),
      (_("Sign languages"), provider.sign_languages | map("label") | enumeration),
      (_("Spoken languages"), provider.spoken_languages | map("language") | enumeration),
      (_("Gender"), provider.gender and provider.gender | label),
      (_("Biography"), ui.user_text(provider.bio)),
      (_("Emergency duty"), _("Yes") if provider.has_emergency_duty else _("No")),
      (_("Applied"), provider.applied_at | datetime),
    ]) }}
  </section>
  <div class="actions">
    <a class="button" href="{{ url_for('.show_documents', provider_id=provider.user_id) }}">{{ _("View documents (%(count)s)", count=document_count) }}</a>
    <span class="secondary">{{ _("Each view is written to the access log.") }}</span>
  </div>
  {% if provider.services %}
    {% call(service) ui.table([_("Service"), _("Rate per minute"), _("Shortest booking")], provider.services) %}
      <td>{{ service.type | label }}</td>
      <td>{{ service.rate_per_minute | money }}</td>
      <td>{{ "–" if service.type == "instant" else service.min_minutes | minutes }}</td>
    {% endcall %}
  {% endif %}
{% endblock %}
