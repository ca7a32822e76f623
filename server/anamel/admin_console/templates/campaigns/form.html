{% extends "layout.html" %}
{% block title %}{{ _("Edit campaign") if campaign.id else _("New campaign") }}{% endblock %}
{% block actions %}
  {% if campaign.id %}
    {{ ui.confirm_button(_("Delete campaign"), url_for(".delete_campaign", campaign_id=campaign.id), _("The banner leaves Home. The campaign's clips stay.")) }}
  {% endif %}
{% endblock %}
{% block content %}
  <section class="card">
    {% call ui.form(request.path, _("Save campaign")) %}
      {{ ui.field("title_ar", _("Arabic title"), campaign.title_ar, maxlength=60) }}
      {{ ui.field("title_en", _("English title"), campaign.title_en, maxlength=60) }}
      {{ ui.field("start_at", _("Starts"), campaign.start_at | datetime_input, "datetime-local", hint=_("Dubai time")) }}
      {{ ui.field("end_at", _("Ends"), campaign.end_at | datetime_input, "datetime-local", hint=_("Dubai time")) }}
      {{ ui.field("target_count", _("Goal"), campaign.target_count, "number", hint=_("Accepted clips"), min=1, max=1000000) }}
    {% endcall %}
  </section>
{% endblock %}
