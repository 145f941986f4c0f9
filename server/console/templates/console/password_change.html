{% extends "admin/base_site.html" %}

{% block content %}
  <form class="card stack narrow" method="post" novalidate>
    {% csrf_token %}
    {% include "console/includes/form_errors.html" %}
    {% for field in form %}{% include "console/includes/field.html" %}{% endfor %}
    <div class="cluster"><button class="button primary">Save password</button></div>
  </form>
{% endblock %}
