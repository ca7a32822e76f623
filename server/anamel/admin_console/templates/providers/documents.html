{% extends "layout.html" %}
{% block title %}Documents of {{ provider.name or "No name" }}{% endblock %}
{% block actions %}
  <a class="button" href="{{ url_for('.show_provider', provider_id=provider.user_id) }}">Back to the application</a>
{% endblock %}
{% block content %}
  {% if documents %}
    <div class="columns">
      {% for document in documents %}
        <section class="card">{{ ui.photo(create_media_url(document), "ID document" if document.kind == "id_document" else "Certificate") }}</section>
      {% endfor %}
    </div>
  {% else %}
    {{ ui.empty_state("This provider has no documents.") }}
  {% endif %}
{% endblock %}
