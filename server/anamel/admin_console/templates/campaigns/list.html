{% extends "layout.html" %}
{% block title %}{{ _("Campaigns") }}{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.show_campaign_form') }}">{{ _("New campaign") }}</a>{% endblock %}
{% block content %}
  <p class="secondary">{{ _("Home shows the running campaign that ends soonest, or else the next one. Times are in Dubai.") }}</p>
  {% call(campaign) ui.table([_("English title"), _("Arabic title"), _("Status"), _("Starts"), _("Ends"), _("Accepted clips")], page.items, _("No campaigns yet.")) %}
    <td><a href="{{ url_for('.show_campaign_form', campaign_id=campaign.id) }}">{{ ui.user_text(campaign.title_en) }}</a></td>
    <td>{{ ui.user_text(campaign.title_ar) }}</td>
    <td>
      {% if now < campaign.start_at %}{{ ui.badge(_("Upcoming"), "brand") }}
      {% elif now < campaign.end_at %}{{ ui.badge(_("Running"), "success") }}
      {% else %}{{ ui.badge(_("Ended")) }}{% endif %}
    </td>
    <td class="nowrap">{{ campaign.start_at | datetime }}</td>
    <td class="nowrap">{{ campaign.end_at | datetime }}</td>
    <td class="nowrap">{{ _("%(count)s of %(target)s", count=counts[campaign.id], target=campaign.target_count) }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
