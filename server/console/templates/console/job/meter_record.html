{% load console %}
<section class="card" aria-label="Meter record">
  <h2>Meter record</h2>
  {% if session %}
    <dl>
      <dt>Unit</dt><dd>{{ session.unit|render_link }}</dd>
      <dt>Start</dt>
      <dd>
        {{ session.meter_start_wh|floatformat:"0g" }} Wh
        <small>{{ session.started_at|format_event_time }}{% if session.start_soc is not None %} · car at {{ session.start_soc }}%{% endif %}</small>
      </dd>
      {% if session.ended_at %}
        <dt>Stop</dt>
        <dd>
          {% if session.meter_stop_wh is None %}No reading{% else %}{{ session.meter_stop_wh|floatformat:"0g" }} Wh{% endif %}
          <small>{{ session.ended_at|format_event_time }}{% if session.end_soc is not None %} · car at {{ session.end_soc }}%{% endif %}</small>
        </dd>
        <dt>Result</dt>
        <dd>{{ session.get_end_reason_display }} · {{ session.energy_kwh|format_energy }} · peak {{ session.peak_kw|floatformat:"-1" }} kW</dd>
        <dt>Unit’s signature</dt><dd>{{ session|render_signature_status }}</dd>
      {% endif %}
      {% with summary=session.telemetry.last %}
        {% if summary %}
          <dt>Last telemetry</dt>
          <dd>{{ summary.kwh|format_energy }} at {{ summary.kw|floatformat:"-1" }} kW <small>{{ summary.t|format_event_time }}</small></dd>
        {% endif %}
      {% endwith %}
      {% with records=session.meter_records.all %}
        {% if records|length > 1 %}
          {% for record in records %}
            <dt>Received record {{ forloop.counter }}</dt>
            <dd>
              {{ record.meter_stop_wh|floatformat:"0g" }} Wh {{ record|render_signature_status }}
              <small>{{ record.received_at|format_event_time }} · {{ record.get_end_reason_display }}</small>
            </dd>
          {% endfor %}
        {% endif %}
      {% endwith %}
    </dl>
  {% else %}
    <p class="muted">No charge has been reported.</p>
  {% endif %}
</section>
