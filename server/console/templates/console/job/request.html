{% load console %}
<section class="card" aria-label="Request">
  <h2>Request</h2>
  <dl>
    <dt>Customer</dt><dd>{{ job.customer_ref }}</dd>
    <dt>Vehicle</dt>
    <dd>
      {{ job.vehicle_color }} {{ job.vehicle_make }} {{ job.vehicle_model }}
      {% if job.vehicle_capacity_kwh %}· {{ job.vehicle_capacity_kwh|format_energy }}{% endif %}
      {% if job.vehicle_soc is not None %}· at {{ job.vehicle_soc }}%{% endif %}
    </dd>
    {% if job.parking_note %}<dt>Parking note</dt><dd>{{ job.parking_note|linebreaksbr }}</dd>{% endif %}
    <dt>Zone</dt><dd>{{ job.zone|render_link }}</dd>
    <dt>Requested</dt><dd>{{ job.requested_at|format_time }}{% if job.api_key %} · {{ job.api_key }}{% endif %}</dd>
    {% if job.driver %}
      <dt>Driver</dt>
      <dd>
        {{ job.driver|render_link }} · {{ job.rate_per_kwh|format_money:job.currency }} per kWh
        {% if not job.ended_at %}<small>Last contact: {{ job.driver.last_seen_at|format_time_ago }}</small>{% endif %}
      </dd>
    {% endif %}
    {% if job.cancel_reason %}<dt>Cancel reason</dt><dd>{{ job.get_cancel_reason_display }}</dd>{% endif %}
    {% for line in statement_lines %}
      <dt>Pay statement</dt>
      <dd><a href="{{ line.statement|get_record_url }}">{{ line.statement|format_period }}</a> · {{ line.amount|format_money:line.currency }}</dd>
    {% endfor %}
    <dt>Job ID</dt><dd class="code">{{ job.id }}</dd>
    {% if job.root_job_id %}<dt>Request ID</dt><dd class="code">{{ job.request_id }}</dd>{% endif %}
  </dl>
</section>
