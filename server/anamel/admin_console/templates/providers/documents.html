{% extends "layout.html" %}
{% block title %}{{ _("Documents of %(name)s", name=provider.name or _("No name")) }}{% endblock %}
{% block actions %}
  <a class="button" href="{{ url_for('.show_provider', provider_id=provider.user_id) }}">{{ _("Back to the application") }}</a>
{% endblock %}
{% block content %}
  {% if documents %}
    <div class="columns">
      {% for document in documents %}
        <section class="card">{{ ui.photo(create_media_url(document), _("ID document") if document.kind == "id_document" else _("Certificate")) }}</section>
      {% endfor %}
    </div>
  {% else %}
    {{ ui.empty_state(_("This provider has no documents.")) }}
  {% endif %}
{% endblock %}
