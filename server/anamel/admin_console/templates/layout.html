{% import "macros.html" as ui %}
<!doctype html>
<html lang="{{ get_language() }}" dir="{{ 'rtl' if get_language() == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {{ _("Anamel admin") }}</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='layout.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='components.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='tables.css') }}">
    <script src="{{ url_for('static', filename='console.js') }}" defer></script>
  </head>
  <body class="{{ 'signed-in' if g.admin_session else 'signed-out' }}">
    <header class="sidebar">
      <a class="wordmark" href="{{ url_for('overview.show_overview') }}">
        <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="40" height="40">{{ _("Anamel admin") }}
      </a>
      {% if g.admin_session %}{% include "sidebar.html" %}{% else %}{{ ui.language_link() }}{% endif %}
    </header>
    <main>
      <div class="page-header">
        <h1>{{ self.title() }}</h1>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {% for tone, message in get_flashed_messages(with_categories=True) %}
        <p class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">{{ message }}</p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
