{% extends "common/page.html" %}

{% block title %}The form has expired{% endblock %}

{% block content %}
  <h1>The form has expired</h1>
  <p>Nothing was changed. Go back, reload the page and send it again. This site needs cookies.</p>
  <a class="button" href="{% url 'admin:index' %}">Go to the start page</a>
{% endblock %}
