{% extends "layout.html" %}
{% block title %}{{ user.name or _("No name") }}{% endblock %}
{% block actions %}
  {{ ui.confirm_button(_("Sign out everywhere"), url_for(".sign_out_user", user_id=user.id), _("Use this when the user has lost a phone. They can sign in again with a code.")) }}
{% endblock %}
{% block content %}
  <section class="card">
    {{ ui.details([
      (_("Role"), user.role | label),
      (_("Phone"), ui.ltr_text(user.phone)),
      (_("Email"), ui.ltr_text(user.email)),
      (_("City"), ui.user_text(user.city)),
      (_("Country"), user.country_code | country),
      (_("Language"), user.language | language),
      (_("Joined"), user.created_at | datetime),
      (_("Id"), ui.ltr_text(user.id)),
    ]) }}
  </section>
  <div class="actions">
    {% if user.role == "provider" %}
      <a class="button" href="{{ url_for('providers.show_provider', provider_id=user.id) }}">{{ _("Provider profile") }}</a>
    {% endif %}
    {% for link in links if user.role == "provider" or not link.is_for_providers %}
      <a class="button" href="{{ url_for(link.endpoint, user_id=user.id) }}">{{ _(link.label) }}</a>
    {% endfor %}
  </div>
{% endblock %}
