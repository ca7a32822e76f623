{% extends "layout.html" %}
{% block title %}Session{% endblock %}
{% block actions %}
  {% if recordings %}
    {{ ui.confirm_button("Delete recordings", url_for(".delete_session", booking_id=booking.id), "The videos of both sides are deleted for good.") }}
  {% endif %}
{% endblock %}
{% block content %}
  <section class="card">
    {{ ui.details([
      ("User", ui.user_link(booking.user)),
      ("Interpreter", ui.user_link(booking.provider)),
      ("Start", booking.start_at | datetime),
      ("Booking", booking.id),
    ]) }}
  </section>
  {% if recordings %}
    <div class="columns">
      {% for recording in recordings %}
        {% set side = "User" if recording.media.owner_id == booking.user_id else "Interpreter" %}
        <section class="card stack">
          <h2>{{ side }}, {{ recording.started_at | datetime }}</h2>
          {{ ui.video(create_media_url(recording.media), label=side) }}
        </section>
      {% endfor %}
    </div>
  {% else %}
    {{ ui.empty_state("This session has no recording.") }}
  {% endif %}
{% endblock %}
