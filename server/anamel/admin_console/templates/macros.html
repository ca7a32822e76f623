{# The console's components. layout.html imports them as `ui`. #}

{% macro badge(text, tone="neutral") -%}
  <span class="badge {{ tone }}">{{ text }}</span>
{%- endmacro %}

{# Text that a user typed, isolated so that its direction does not affect its surroundings. #}
{% macro user_text(text) -%}
  <bdi class="user-text" dir="auto">{{ text or "–" }}</bdi>
{%- endmacro %}

{# A phone number, email address or id. #}
{% macro ltr_text(text) -%}
  <bdi dir="ltr">{{ text or "–" }}</bdi>
{%- endmacro %}

{% macro language_link() %}
  {% set code, name = ("en", "English") if get_language() == "ar" else ("ar", "العربية") %}
  <a class="language" href="{{ url_for('language.set_language', code=code) }}" lang="{{ code }}">{{ name }}</a>
{% endmacro %}

{% macro user_link(user) -%}
  {% if user %}
    <a href="{{ url_for('users.show_user', user_id=user.id) }}">{{ user_text(user.name or _("No name")) }}</a>
  {% else %}
    <span class="secondary">{{ _("Deleted account") }}</span>
  {% endif %}
{%- endmacro %}

{% macro empty_state(message) %}
  <div class="card empty-state">
    <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="56" height="56">
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{# {% call(row) ui.table(["Name"], rows) %}<td>{{ row.name }}</td>{% endcall %} #}
{% macro table(headings, rows, empty=None) %}
  {% if rows %}
    <div class="card table-card">
      <table>
        <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
        <tbody>{% for row in rows %}<tr>{{ caller(row) }}</tr>{% endfor %}</tbody>
      </table>
    </div>
  {% else %}
    {{ empty_state(empty or _("Nothing here yet.")) }}
  {% endif %}
{% endmacro %}

{% macro pagination(page) %}
  {% if page.next_cursor or request.args.cursor %}
    <nav class="actions" aria-label="{{ _('Pages') }}">
      {% if request.args.cursor %}<a class="button" href="{{ build_page_url(cursor=None) }}">{{ _("First page") }}</a>{% endif %}
      {% if page.next_cursor %}<a class="button" href="{{ build_page_url(cursor=page.next_cursor) }}">{{ _("Next page") }}</a>{% endif %}
    </nav>
  {% endif %}
{% endmacro %}

{# Links that set the query parameter `name`. `options` holds (value, label) pairs. #}
{% macro filter_tabs(name, options, selected) %}
  <nav class="tabs" aria-label="{{ _('Filter') }}">
    {% for value, text in options %}
      <a href="{{ build_page_url(cursor=None, **{name: value}) }}" {% if value == selected %}aria-current="true"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
{% endmacro %}

{% macro search_form(label) %}
  <form class="search" role="search">
    {% for name, value in request.args.items() if name not in ("search", "user_id", "cursor") %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <input type="search" name="search" dir="auto" maxlength="254" value="{{ request.args.search }}" aria-label="{{ label }}" placeholder="{{ label }}">
    <button class="button">{{ _("Search") }}</button>
  </form>
{% endmacro %}

{# Shown while the query string limits a list to one user or one sign. #}
{% macro filter_notice() %}
  {% if request.args.user_id or request.args.sign_id %}
    <p class="notice brand">
      {{ _("Only one user's rows are shown.") if request.args.user_id else _("Only one sign's clips are shown.") }}
      <a href="{{ build_page_url(user_id=None, sign_id=None, cursor=None) }}">{{ _("Show all") }}</a>
    </p>
  {% endif %}
{% endmacro %}

{# A page of users, each with a button that opens `endpoint` for that user. #}
{% macro user_picker(page, endpoint, label) %}
  {% call(user) table([_("Name"), _("Phone"), _("Email"), _("Action")], page.items, _("No user matches.")) %}
    <td>{{ user_link(user) }}</td>
    <td>{{ ltr_text(user.phone) }}</td>
    <td>{{ ltr_text(user.email) }}</td>
    <td><a class="button" href="{{ url_for(endpoint, user_id=user.id) }}">{{ label }}</a></td>
  {% endcall %}
  {{ pagination(page) }}
{% endmacro %}

{# `items` holds (term, value) pairs. #}
{% macro details(items) %}
  <dl class="details">
    {% for term, value in items %}<dt>{{ term }}</dt><dd>{{ "–" if value is none else value }}</dd>{% endfor %}
  </dl>
{% endmacro %}

{% macro statistic(value, text, href=None) %}
  <div class="card statistic">
    <strong>{{ value }}</strong>
    {% if href %}<a href="{{ href }}">{{ text }}</a>{% else %}<span>{{ text }}</span>{% endif %}
  </div>
{% endmacro %}

{% macro video(url, label, poster_url=None) %}
  <video src="{{ url }}" {% if poster_url %}poster="{{ poster_url }}"{% endif %} aria-label="{{ label }}" controls controlslist="nodownload" playsinline preload="metadata"></video>
{% endmacro %}

{% macro photo(url, label) %}
  <figure><a href="{{ url }}" target="_blank"><img class="photo" src="{{ url }}" alt="{{ label }}"></a><figcaption>{{ label }}</figcaption></figure>
{% endmacro %}

{# A POST form. After a refusal, its fields show the submitted values and their errors. #}
{% macro form(action, submit=None, tone="primary") %}
  {% do g.setdefault("open_forms", []).append(find_refused_form(action)) %}
  <form class="form" method="post" action="{{ action }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    {% if caller %}{{ caller() }}{% endif %}
    {% if submit %}<button class="button {{ tone }}">{{ submit }}</button>{% endif %}
  </form>
  {% do g.open_forms.pop() %}
{% endmacro %}

{# `type` is an input type, "textarea" or "select", whose `options` are (value, label) pairs.
   Other keyword arguments become attributes. #}
{% macro field(name, label, value="", type="text", required=True, options=(), hint=None) %}
  {% set refused = g.get("open_forms") and g.open_forms[-1] %}
  {% set value = refused.values.get(name, "") if refused else ("" if value is none else value) %}
  {% set errors = refused.errors.get(name) if refused else None %}
  {% set attributes = dict(name=name, required="" if required and type != "checkbox" else None, **kwargs) %}
  {% do attributes.update({"aria-invalid": "true"} if errors else {}) %}
  <div class="field {{ type }}">
    <label>
      <span>{{ label }}</span>
      {% if type == "textarea" %}
        <textarea dir="auto" rows="3" {{ attributes | xmlattr }}>{{ value }}</textarea>
      {% elif type == "select" %}
        <select {{ attributes | xmlattr }}>
          {% for option, text in options %}<option value="{{ option }}" {{ "selected" if option | string == value | string }}>{{ text }}</option>{% endfor %}
        </select>
      {% elif type == "checkbox" %}
        <input type="checkbox" value="true" {{ "checked" if value }} {{ attributes | xmlattr }}>
      {% else %}
        <input type="{{ type }}" dir="{{ 'auto' if type == 'text' else 'ltr' }}" value="{{ value }}" {{ attributes | xmlattr }}>
      {% endif %}
    </label>
    {% if hint %}<small>{{ hint }}</small>{% endif %}
    {% if errors %}<small class="field-error">{{ errors | join(" ") }}</small>{% endif %}
  </div>
{% endmacro %}

{# A button that asks `question` in a dialog before it posts. With `call`, the body adds fields. #}
{% macro confirm_button(label, action, question, tone="danger") %}
  {% set body = caller %}
  <button type="button" class="button {{ tone }}" data-opens-dialog>{{ label }}</button>
  <dialog aria-label="{{ label }}" {{ "data-refused" if body and find_refused_form(action) }}>
    {% call form(action) %}
      <h2>{{ label }}</h2>
      <p>{{ question }}</p>
      {% if body %}{{ body() }}{% endif %}
      <div class="actions">
        <button class="button {{ tone }}">{{ _("Confirm") }}</button>
        <button type="button" class="button" data-closes-dialog>{{ _("Cancel") }}</button>
      </div>
    {% endcall %}
  </dialog>
{% endmacro %}
