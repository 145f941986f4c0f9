{% extends "console/overview/panel.html" %}
{% load console %}

{% block rows %}
  <div class="table summary">
    <table>
      <thead><tr><th>Vehicle</th><th>Status</th><th>Driver</th><th>Accepted</th></tr></thead>
      <tbody>
        {% for job in panel.rows %}
          <tr>
            <th><a href="{{ job|get_record_url }}">{{ job }} <small>Target: {{ job|format_target }}</small></a></th>
            <td>{{ job|render_job_status }}</td>
            <td>{{ job.driver|render_link }}</td>
            <td class="nowrap">{{ job.accepted_at|format_time_ago }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
