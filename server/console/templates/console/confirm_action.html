{% extends "admin/base_site.html" %}
{% load console %}

{% block content %}
  <form id="record-form" class="card stack narrow" method="post" novalidate>
    {% include "console/includes/form_start.html" %}
    <input type="hidden" name="record_state" value="{{ action.get_record_state }}">
    <div>
      <div class="cluster">
        <h2>{{ action.record }}</h2>
        {% if opts.model_name == "job" %}{{ action.record|render_job_status }}{% endif %}
      </div>
      {% if opts.model_name == "job" %}
        <small>{{ action.record.customer_ref }}{% if action.record.driver %} · {{ action.record.driver }}{% endif %}</small>
      {% endif %}
    </div>
    {% if action.record.flag_reason %}<p class="notice warning">{{ action.record.flag_reason|linebreaksbr }}</p>{% endif %}
    <p>{{ action.get_description }}</p>
    {% for field in form %}{% include "console/includes/field.html" %}{% endfor %}
    <div class="cluster">
      <button class="button primary {{ action.is_destructive|yesno:'danger,' }}">{{ action.label }}</button>
      <a class="button" href="{{ action.record|get_record_url }}">Go back</a>
    </div>
  </form>
{% endblock %}
