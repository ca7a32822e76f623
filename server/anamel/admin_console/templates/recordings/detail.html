{% extends "layout.html" %}
{% block title %}{{ _("Session") }}{% endblock %}
{% block actions %}
  <a class="button" href="{{ url_for('bookings.show_booking', booking_id=booking.id) }}">{{ _("Open the booking") }}</a>
  {% if recordings %}
    {{ ui.confirm_button(_("Delete recordings"), url_for(".delete_session", booking_id=booking.id), _("The videos of both sides are deleted for good.")) }}
  {% endif %}
{% endblock %}
{% block content %}
  <section class="card">
    {{ ui.details([
      (_("User"), ui.user_link(booking.user)),
      (_("Interpreter"), ui.user_link(booking.provider)),
      (_("Start"), booking.start_at | datetime),
    ]) }}
  </section>
  {% if recordings %}
    <div class="columns">
      {% for recording in recordings %}
        {% set side = _("User") if recording.media.owner_id == booking.user_id else _("Interpreter") %}
        <section class="card stack">
          <h2>{{ side }} · {{ recording.started_at | datetime }}</h2>
          {{ ui.video(create_media_url(recording.media), side) }}
        </section>
      {% endfor %}
    </div>
  {% else %}
    {{ ui.empty_state(_("This session has no recording.")) }}
  {% endif %}
{% endblock %}
