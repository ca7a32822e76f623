{% extends "layout.html" %}
{% set sign = signs[contribution.sign_id] %}
{% block title %}{{ sign.text_en }} · {{ sign.text_ar }}{% endblock %}
{% block actions %}
  {% if is_reviewable %}
    {% if not takeovers %}{{ ui.form(url_for(".accept_contribution", contribution_id=contribution.id), _("Accept")) }}{% endif %}
    {% call ui.confirm_button(_("Reject"), url_for(".reject_contribution", contribution_id=contribution.id), _("The video is deleted, and the contributor sees the reason.")) %}
      {{ ui.field("reason", _("Reason"), "resembles_other_sign" if takeovers else "unclear", "select", options=reasons | options) }}
    {% endcall %}
  {% else %}
    {{ ui.confirm_button(_("Delete"), url_for(".delete_contribution", contribution_id=contribution.id), _("The video is deleted, and recognition forgets what it learned from it.")) }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if takeovers %}
    <div class="notice danger">
      <strong>{{ _("This clip cannot be accepted. It would take over the examples of another sign:") }}</strong>
      <ul>
        {% for takeover in takeovers %}
          <li>{{ ui.user_text(takeover.text) }} ({{ ui.user_text(signs[takeover.sign_id].text_en) }}): {{ ngettext("%(num)d example", "%(num)d examples", takeover.example_count) }}</li>
        {% endfor %}
      </ul>
    </div>
  {% endif %}
  <div class="columns">
    {% if video_url %}
      <section class="card">{{ ui.video(video_url, _("The contributed clip"), poster_url) }}</section>
    {% else %}
      {{ ui.empty_state(_("The video was deleted with the rejection.")) }}
    {% endif %}
    <div class="stack">
      {% if is_reviewable %}
        <h2>{{ _("What the model thinks it is") }}</h2>
        {% call(candidate) ui.table([_("Sign"), _("English"), _("Confidence")], candidates) %}
          <td>{{ ui.user_text(candidate.text) }} {% if candidate.sign_id == sign.id %}{{ ui.badge(_("Target"), "success") }}{% endif %}</td>
          <td>{{ ui.user_text(signs[candidate.sign_id].text_en) }}</td>
          <td>{{ "%.0f" % (100 * candidate.confidence) }}%</td>
        {% endcall %}
        <p class="secondary">{{ _("Under 50%% is a guess, which is expected for a new sign or a regional variant.") }}</p>
      {% endif %}
      <section class="card">
        {{ ui.details([
          (_("Status"), _(status_labels[contribution.status])),
          (_("Reason"), (contribution.refusal or contribution.rejection_reason or "–") | label),
          (_("Examples of this sign"), example_count),
          (_("Contributor"), ui.user_link(contribution.user)),
          (_("Dictionary consent"), _("Given") if contribution.dictionary_consent else _("Not given")),
          (_("Sent"), contribution.created_at | datetime),
        ]) }}
      </section>
    </div>
  </div>
{% endblock %}
