{% extends "layout.html" %}
{% block title %}{{ provider.name or "No name" }}{% endblock %}
{% block actions %}
  {% set approve_url = url_for(".approve_provider", provider_id=provider.user_id) %}
  {% set reason_hint = "The provider reads this in the app, whose language is " ~ provider.user.language.name | label ~ "." %}
  {% if provider.status == "pending" %}
    {{ ui.confirm_button("Approve", approve_url, "Users will see this provider as verified. Check the name against the ID document first.", "primary") }}
    {% call ui.confirm_button("Reject", url_for(".reject_provider", provider_id=provider.user_id), "The applicant can apply again.") %}
      {{ ui.field("reason", "Reason", type="textarea", hint=reason_hint, maxlength=500) }}
    {% endcall %}
  {% elif provider.status == "approved" %}
    {% call ui.confirm_button("Suspend", url_for(".suspend_provider", provider_id=provider.user_id), "The provider is unlisted, and every open booking is refunded in full.") %}
      {{ ui.field("reason", "Reason", type="textarea", hint=reason_hint, maxlength=500) }}
    {% endcall %}
  {% elif provider.status == "suspended" %}
    {{ ui.confirm_button("Reinstate", approve_url, "The provider is listed again.", "primary") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% set tones = {"pending": "accent", "approved": "success"} %}
  <section class="card">
    {{ ui.details([
      ("Status", ui.badge(provider.status | label, tones.get(provider.status, "danger"))),
      ("Reason", ui.user_text(provider.status_reason)),
      ("Account", ui.user_link(provider.user)),
      ("Roles", provider.kinds | map("label") | join(", ")),
      ("Sign languages", provider.sign_languages | map("label") | join(", ")),
      ("Spoken languages", provider.spoken_languages | map("upper") | join(", ")),
      ("Gender", provider.gender and provider.gender | label),
      ("Biography", ui.user_text(provider.bio)),
      ("Emergency duty", "Yes" if provider.has_emergency_duty else "No"),
      ("Applied", provider.applied_at | datetime),
    ]) }}
  </section>
  <div class="actions">
    <a class="button" href="{{ url_for('.show_documents', provider_id=provider.user_id) }}">View documents ({{ document_count }})</a>
    <span class="secondary">Each view is written to the access log.</span>
  </div>
  {% if provider.services %}
    {% call(service) ui.table(["Service", "Rate per minute", "Shortest booking"], provider.services) %}
      <td>{{ service.type | label }}</td>
      <td>{{ service.rate_per_minute | money }}</td>
      <td>{{ "–" if service.type == "instant" else service.min_minutes ~ " min" }}</td>
    {% endcall %}
  {% endif %}
{% endblock %}
