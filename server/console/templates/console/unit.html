{% extends "admin/change_form.html" %}
{% load console %}

{% block aside %}
  {% if original %}
    <section class="card">
      <h2>Now</h2>
      <dl>
        <dt>Paired with</dt>
        <dd>{% if original.driver %}{{ original.driver|render_link }}{% else %}Nobody{% endif %}</dd>
        <dt>Last reported charge</dt><dd>{{ original|render_unit_charge }}</dd>
      </dl>
    </section>
  {% endif %}
{% endblock %}
