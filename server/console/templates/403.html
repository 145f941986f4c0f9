{% extends "common/page.html" %}

{% block title %}No access{% endblock %}

{% block content %}
  <h1>No access</h1>
  <p>Your account may not use this page. Ask your administrator.</p>
  <a class="button" href="{% url 'admin:index' %}">Go to the start page</a>
{% endblock %}
