{% extends "admin/base_site.html" %}
{% load console %}

{% block page_attributes %}{% if not job.ended_at %}data-refresh{% endif %}{% endblock %}

{% block status %}{{ job|render_job_status }}{% endblock %}

{% block content %}
  {% if job.is_flagged %}
    <p class="notice warning"><strong>Pay is held for review.</strong> {{ job.flag_reason|linebreaksbr }}</p>
  {% endif %}
  <div class="columns">
    <div class="stack">
      <div class="hero compact {{ job.energy_kwh|yesno:',idle' }}">
        <p><span class="overline">Target</span><b>{{ job|format_target }}</b></p>
        {% if job.driver %}
          <p><span class="overline">Delivered</span><b>{{ delivered_kwh|format_energy }}</b></p>
          <p><span class="overline">Earnings</span><b>{% if job.energy_kwh or job.ended_at %}{{ job.earnings|format_money:job.currency }}{% else %}–{% endif %}</b></p>
        {% elif not job.ended_at %}
          <p><span class="overline">Waiting</span><b>{{ job.requested_at|format_age }}</b></p>
        {% endif %}
      </div>
      {% include "console/job/request.html" %}
      {% include "console/job/meter_record.html" %}
      {% include "console/job/offers.html" %}
      {% include "console/job/audit_trail.html" %}
    </div>
    <div class="stack">
      <section class="card flush">{% include "console/includes/map.html" %}</section>
      {% if request_jobs|length > 1 %}
        <section class="card flush" aria-label="Attempts">
          <h2>Attempts at this request</h2>
          {% for attempt in request_jobs %}
            <a class="row" href="{{ attempt|get_record_url }}">
              <p>
                <strong>Attempt {{ attempt.attempt_number }}{% if attempt == job %} (this job){% endif %}</strong>
                <small>{{ attempt.driver|default:"No driver" }}</small>
              </p>
              <span>{{ attempt|render_job_status }}</span>
            </a>
          {% endfor %}
        </section>
      {% endif %}
      <section class="card" aria-label="Events">
        <h2>Events</h2>
        <ol class="timeline">
          {% for event in job.events.all %}
            <li>
              <strong>{{ event }}</strong>
              <small>
                {{ event.at|format_event_time }}
                {% if event.at|format_time != event.received_at|format_time %}· received {{ event.received_at|format_event_time }}{% endif %}
              </small>
            </li>
          {% endfor %}
        </ol>
      </section>
      <section class="card flush" aria-label="Notifications">
        <h2>Customer notifications</h2>
        {% for push in pushes %}
          {% include "console/includes/push_row.html" %}
        {% empty %}
          <p class="card-note">None.</p>
        {% endfor %}
      </section>
    </div>
  </div>
{% endblock %}
