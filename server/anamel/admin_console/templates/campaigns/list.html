{% extends "layout.html" %}
{% block title %}Campaigns{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.show_campaign_form') }}">New campaign</a>{% endblock %}
{% block content %}
  <p class="secondary">Home shows the running campaign that ends soonest, or else the next one. Times are in Dubai.</p>
  {% call(campaign) ui.table(["Title", "Arabic title", "Status", "Starts", "Ends", "Accepted clips"], page.items, "No campaigns yet.") %}
    <td><a href="{{ url_for('.show_campaign_form', campaign_id=campaign.id) }}">{{ ui.user_text(campaign.title_en) }}</a></td>
    <td>{{ ui.user_text(campaign.title_ar) }}</td>
    <td>
      {% if now < campaign.start_at %}{{ ui.badge("Upcoming", "brand") }}
      {% elif now < campaign.end_at %}{{ ui.badge("Running", "success") }}
      {% else %}{{ ui.badge("Ended") }}{% endif %}
    </td>
    <td class="nowrap">{{ campaign.start_at | datetime }}</td>
    <td class="nowrap">{{ campaign.end_at | datetime }}</td>
    <td class="nowrap">{{ counts[campaign.id] }} of {{ campaign.target_count }}</td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
