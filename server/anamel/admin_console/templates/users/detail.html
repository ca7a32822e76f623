{% extends "layout.html" %}
{% block title %}{{ user.name or "No name" }}{% endblock %}
{% block actions %}
  {{ ui.confirm_button("Sign out everywhere", url_for(".sign_out_user", user_id=user.id), "Use this when the user has lost a phone. They can sign in again with a code.") }}
{% endblock %}
{% block content %}
  <section class="card">
    {{ ui.details([
      ("Role", user.role | label),
      ("Phone", user.phone),
      ("Email", user.email),
      ("City", ui.user_text(user.city)),
      ("Country", user.country_code),
      ("Language", user.language.name | label),
      ("Joined", user.created_at | datetime),
      ("Id", user.id),
    ]) }}
  </section>
  <div class="actions">
    {% for link in links %}<a class="button" href="{{ url_for(link.endpoint, user_id=user.id) }}">{{ link.label }}</a>{% endfor %}
  </div>
{% endblock %}
