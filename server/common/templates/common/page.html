{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Kilovan</title>
    <link rel="icon" href="{% static 'common/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'common/page.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <div class="brand">
        <img src="{% static 'common/logo.svg' %}" alt="" width="48" height="48"> Kilovan
      </div>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
