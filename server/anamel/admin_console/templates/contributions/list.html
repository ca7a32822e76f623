{% extends "layout.html" %}
{% block title %}{{ _("Contributions") }}{% endblock %}
{% block content %}
  {{ ui.filter_notice() }}
  {% set options = [] %}
  {% for status, text in status_labels.items() %}{% do options.append((status, _(text))) %}{% endfor %}
  {{ ui.filter_tabs("status", options, filters.status) }}
  {% call(contribution) ui.table([_("Sign"), _("English"), _("Contributor"), _("Sent"), _("Note")], page.items, _("No clips here.")) %}
    {% set sign = signs[contribution.sign_id] %}
    <td><a href="{{ url_for('.show_contribution', contribution_id=contribution.id) }}">{{ ui.user_text(sign.text_ar) }}</a></td>
    <td>{{ ui.user_text(sign.text_en) }}</td>
    <td>{{ ui.user_link(contribution.user) }}</td>
    <td class="nowrap">{{ contribution.created_at | datetime }}</td>
    <td>
      {% if contribution.refusal or contribution.rejection_reason %}
        {{ ui.badge((contribution.refusal or contribution.rejection_reason) | label, "danger") }}
      {% elif contribution.dictionary_consent %}
        {{ ui.badge(_("May appear in the dictionary"), "brand") }}
      {% else %}
        –
      {% endif %}
    </td>
  {% endcall %}
  {{ ui.pagination(page) }}
{% endblock %}
