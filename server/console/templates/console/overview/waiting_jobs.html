{% extends "console/overview/panel.html" %}
{% load console %}

{% block rows %}
  <div class="table summary">
    <table>
      <thead><tr><th>Vehicle</th><th>Status</th><th>Zone</th><th>Waiting</th></tr></thead>
      <tbody>
        {% for job in panel.rows %}
          <tr>
            <th><a href="{{ job|get_record_url }}">{{ job }} <small>Target: {{ job|format_target }}</small></a></th>
            <td>{{ job|render_job_status }}</td>
            <td>{{ job.zone|default:"Outside every zone" }}</td>
            <td class="nowrap"><strong>{{ job.requested_at|format_age }}</strong></td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
