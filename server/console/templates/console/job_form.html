{% extends "admin/change_form.html" %}

{% block aside %}
  {% include "console/includes/preview_card.html" with field_names="location" text="Enter the location to see it on the map, with its zone." %}
{% endblock %}
