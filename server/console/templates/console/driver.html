{% extends "admin/change_form.html" %}
{% load console %}

{% block status %}{% if original %}{{ original|render_driver_state }}{% endif %}{% endblock %}

{% block aside %}
  {% if original %}
    <section class="card">
      <h2>Now</h2>
      <dl>
        <dt>Unit</dt>
        <dd>{% if original.unit %}{{ original.unit|render_link }}{% else %}Not paired{% endif %}</dd>
        <dt>Unit charge</dt><dd>{{ original.unit|render_unit_charge }}</dd>
        <dt>Last contact</dt><dd>{{ original.last_seen_at|format_time_ago }}</dd>
      </dl>
    </section>
    {% if map %}<section class="card flush">{% include "console/includes/map.html" %}</section>{% endif %}
    <section class="card flush">
      <h2>Latest jobs</h2>
      {% for job in latest_jobs %}
        <a class="row" href="{{ job|get_record_url }}">
          <p><strong>{{ job }}</strong> <small>{{ job.accepted_at|format_time }}{% if job.energy_kwh %} · {{ job.earnings|format_money:job.currency }}{% endif %}</small></p>
          <span>{{ job|render_job_status }}</span>
        </a>
      {% empty %}
        <p class="card-note">No jobs yet.</p>
      {% endfor %}
      {% if latest_jobs %}
        <footer class="card-footer"><a href="{% url 'admin:jobs_job_changelist' %}?driver={{ original.id }}">Show all jobs</a></footer>
      {% endif %}
    </section>
  {% endif %}
{% endblock %}
