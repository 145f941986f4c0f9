{% extends "console/overview/panel.html" %}
{% load console %}

{% block rows %}
  <div class="table summary">
    <table>
      <thead><tr><th>Driver</th><th>Status</th><th>Unit charge</th><th>Last contact</th></tr></thead>
      <tbody>
        {% for driver in panel.rows %}
          <tr>
            <th><a href="{{ driver|get_record_url }}">{{ driver }} <small>{{ driver.zone }} · {{ driver.unit }}</small></a></th>
            <td>{{ driver|render_driver_state }}</td>
            <td>{{ driver.unit|render_unit_charge }}</td>
            <td class="nowrap">{{ driver.last_seen_at|format_time_ago }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
