{% extends "admin/base_site.html" %}
{% load console %}

{% block page_attributes %}{% if original.status == "pending" %}data-refresh{% endif %}{% endblock %}

{% block status %}{{ original|render_push_status }}{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>Message</h2>
      <dl>
        <dt>Text</dt><dd>{{ original.body }}</dd>
        <dt>To</dt><dd>{{ original|format_recipient }}</dd>
        {% if job %}<dt>Job</dt><dd>{{ job|render_link }}</dd>{% endif %}
        <dt>Created</dt><dd>{{ original.created_at|format_event_time }}</dd>
        {% if original.status == "pending" %}<dt>Next attempt</dt><dd>{{ original.next_attempt_at|format_event_time }}</dd>{% endif %}
        {% if original.delivered_at %}<dt>Delivered</dt><dd>{{ original.delivered_at|format_event_time }}</dd>{% endif %}
        <dt>Message ID</dt><dd class="code">{{ original.message_id }}</dd>
      </dl>
    </section>
    <section class="card">
      <h2>Latest attempts</h2>
      <ol class="timeline">
        {% for attempt in attempts %}
          <li class="{{ attempt.error|yesno:'error,success' }}">{{ attempt }} <small>{{ attempt.started_at|format_event_time }} · {{ attempt.duration_ms }} ms</small></li>
        {% endfor %}
      </ol>
      {% if not attempts %}<p class="muted">No attempt has been made yet.</p>{% endif %}
    </section>
  </div>
{% endblock %}
