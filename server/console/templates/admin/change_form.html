{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  <div class="columns">
    <form id="record-form" class="stack" method="post" enctype="multipart/form-data" autocomplete="off" novalidate>
      {% include "console/includes/form_start.html" with form=adminform.form %}
      {% for fieldset in adminform %}
        <section class="card stack">
          {% if fieldset.name %}<h2>{{ fieldset.name }}</h2>{% endif %}
          {% if fieldset.description %}<p class="muted">{{ fieldset.description }}</p>{% endif %}
          {% for line in fieldset %}
            <div class="field-row">
              {% for item in line %}
                {% if item.is_readonly %}
                  <p><small>{{ item.field.label|capfirst }}</small>{{ item.contents }}</p>
                {% else %}
                  {% include "console/includes/field.html" with field=item.field %}
                {% endif %}
              {% endfor %}
            </div>
          {% endfor %}
        </section>
      {% endfor %}
      {% if add or has_change_permission %}
        <div class="cluster">
          <button class="button primary">{% if add %}{{ title }}{% else %}Save changes{% endif %}</button>
          <a class="button" href="{% url opts|admin_urlname:'changelist' %}">Back to list</a>
        </div>
      {% endif %}
    </form>
    <div class="stack">
      {% block aside %}{% endblock %}
      {% include "console/includes/history.html" %}
    </div>
  </div>
{% endblock %}
