{% extends "layout.html" %}
{% set sign = signs[contribution.sign_id] %}
{% block title %}{{ sign.text_en }} · {{ sign.text_ar }}{% endblock %}
{% block actions %}
  {% if is_reviewable %}
    {% if not takeovers %}{{ ui.form(url_for(".accept_contribution", contribution_id=contribution.id), "Accept") }}{% endif %}
    {% call ui.confirm_button("Reject", url_for(".reject_contribution", contribution_id=contribution.id), "The video is deleted, and the contributor sees the reason.") %}
      {{ ui.field("reason", "Reason", "resembles_other_sign" if takeovers else "unclear", "select", options=reasons) }}
    {% endcall %}
  {% else %}
    {{ ui.confirm_button("Delete", url_for(".delete_contribution", contribution_id=contribution.id), "The video is deleted, and recognition forgets what it learned from it.") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if takeovers %}
    <div class="notice danger">
      <strong>This clip cannot be accepted. It would take over the examples of another sign:</strong>
      <ul>
        {% for takeover in takeovers %}
          <li>{{ ui.user_text(takeover.text) }} ({{ ui.user_text(signs[takeover.sign_id].text_en) }}): {{ takeover.example_count }} {{ "example" if takeover.example_count == 1 else "examples" }}</li>
        {% endfor %}
      </ul>
    </div>
  {% endif %}
  <div class="columns">
    {% if video_url %}
      <section class="card">{{ ui.video(video_url, poster_url, "The contributed clip") }}</section>
    {% else %}
      {{ ui.empty_state("The video was deleted with the rejection.") }}
    {% endif %}
    <div class="stack">
      {% if is_reviewable %}
        <h2>What the model thinks it is</h2>
        {% call(candidate) ui.table(["Sign", "English", "Confidence"], candidates) %}
          <td>{{ ui.user_text(candidate.text) }} {% if candidate.sign_id == sign.id %}{{ ui.badge("Target", "success") }}{% endif %}</td>
          <td>{{ ui.user_text(signs[candidate.sign_id].text_en) }}</td>
          <td>{{ "%.0f" % (100 * candidate.confidence) }}%</td>
        {% endcall %}
        <p class="secondary">Under 50% is a guess, which is expected for a new sign or a regional variant.</p>
      {% endif %}
      <section class="card">
        {{ ui.details([
          ("Status", status_labels[contribution.status]),
          ("Reason", (contribution.refusal or contribution.rejection_reason or "–") | label),
          ("Examples of this sign", example_count),
          ("Contributor", ui.user_link(contribution.user)),
          ("Dictionary consent", "Given" if contribution.dictionary_consent else "Not given"),
          ("Sent", contribution.created_at | datetime),
        ]) }}
      </section>
    </div>
  </div>
{% endblock %}
