{% extends "common/page.html" %}

{% block title %}Error {{ error.status_code }}{% endblock %}

{% block content %}
  <h1>{% if error.status_code == 404 %}Page not found{% else %}Something went wrong{% endif %}</h1>
  <p>{{ error.detail }}</p>
  <a class="button" href="/">Go to the start page</a>
{% endblock %}
