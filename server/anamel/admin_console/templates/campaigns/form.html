{% extends "layout.html" %}
{% block title %}{{ "Edit campaign" if campaign.id else "New campaign" }}{% endblock %}
{% block actions %}
  {% if campaign.id %}
    {{ ui.confirm_button("Delete campaign", url_for(".delete_campaign", campaign_id=campaign.id), "The banner leaves Home. The campaign's clips stay.") }}
  {% endif %}
{% endblock %}
{% block content %}
  <section class="card">
    {% call ui.form(request.path, "Save campaign") %}
      {{ ui.field("title_ar", "Arabic title", campaign.title_ar, maxlength=60) }}
      {{ ui.field("title_en", "English title", campaign.title_en, maxlength=60) }}
      {{ ui.field("start_at", "Starts", campaign.start_at | datetime_input, "datetime-local", hint="Dubai time") }}
      {{ ui.field("end_at", "Ends", campaign.end_at | datetime_input, "datetime-local", hint="Dubai time") }}
      {{ ui.field("target_count", "Target", campaign.target_count, "number", hint="Accepted clips", min=1, max=1000000) }}
    {% endcall %}
  </section>
{% endblock %}
