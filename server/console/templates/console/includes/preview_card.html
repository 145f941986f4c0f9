{% load admin_urls static %}
<section class="card flush preview" aria-label="Preview" aria-live="polite" data-preview-url="{% url opts|admin_urlname:'preview' %}" data-preview-fields="{{ field_names }}">
  {% include "console/includes/empty.html" with icon="map" heading="Preview" %}
</section>
<template id="preview-error">
  {% include "console/includes/empty.html" with icon="alert" tone="warning" heading="No preview" text="The server did not answer, or the input is too large." %}
</template>
<script type="module" src="{% static 'console/preview.js' %}"></script>
