{% extends "console/overview/panel.html" %}

{% block rows %}
  {% for push in panel.rows %}{% include "console/includes/push_row.html" %}{% endfor %}
{% endblock %}
