{% if map %}
  {% include "console/includes/map.html" %}
{% else %}
  {% for errors in form.errors.values %}
    {% include "console/includes/empty.html" with icon="alert" tone="danger" heading="No preview" text=errors.0 %}
  {% endfor %}
{% endif %}
