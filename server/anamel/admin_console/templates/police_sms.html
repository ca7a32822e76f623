{% extends "layout.html" %}
{% block title %}{{ _("Police SMS") }}{% endblock %}
{% block actions %}
  {% call ui.confirm_button(_("Change the number") if number else _("Set the number"), url_for(".set_number"), _("Deaf users will text this number in an emergency. Confirm it with the police first."), "primary") %}
    {{ ui.field("number", _("Number"), number, type="tel", hint=_("A short code of 3 to 6 digits, or a full number."), maxlength=40) }}
  {% endcall %}
  {% if number %}
    {{ ui.confirm_button(_("Remove"), url_for(".remove_number"), _("The app stops offering “Text the police”.")) }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if number %}
    {{ ui.statistic(ui.ltr_text(number), _("The app’s “Text the police” opens an SMS to this number. Phones keep it for use offline.")) }}
  {% else %}
    {{ ui.empty_state(_("No number is set, so the app does not offer “Text the police”.")) }}
  {% endif %}
{% endblock %}
