{% extends "admin/change_form.html" %}

{% block aside %}
  {% include "console/includes/preview_card.html" with field_names="geojson geojson_file" text="Upload or paste GeoJSON to see the outline before you save it." %}
  {% if original %}
    <section class="card">
      <dl>
        <dt>Drivers</dt>
        <dd><a href="{% url 'admin:fleet_driver_changelist' %}?zone={{ original.id }}">{{ original.driver_count }} registered, {{ original.on_shift_count }} on shift</a></dd>
        <dt>Jobs</dt>
        <dd><a href="{% url 'admin:jobs_job_changelist' %}?zone={{ original.id }}">Show this zone’s jobs</a></dd>
      </dl>
    </section>
  {% endif %}
{% endblock %}
