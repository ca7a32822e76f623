{% extends "layout.html" %}
{% block title %}Police SMS{% endblock %}
{% block actions %}
  {% call ui.confirm_button("Change the number" if number else "Set the number", url_for(".set_number"), "Deaf users will text this number in an emergency. Confirm it with the police first.", "primary") %}
    {{ ui.field("number", "Number", number, type="tel", hint="A short code of 3 to 6 digits, or a full number.", maxlength=40) }}
  {% endcall %}
  {% if number %}
    {{ ui.confirm_button("Remove", url_for(".remove_number"), "The app stops offering “Text the police”.") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if number %}
    {{ ui.statistic(number, "The app’s “Text the police” opens an SMS to this number. Phones keep it for use offline.") }}
  {% else %}
    {{ ui.empty_state("No number is set, so the app does not offer “Text the police”.") }}
  {% endif %}
{% endblock %}
