{% extends "common/page.html" %}

{% block title %}Invalid filter{% endblock %}

{% block content %}
  <h1>Invalid filter</h1>
  <p>This address has a filter or a page number that does not exist.</p>
  <a class="button" href="./">Show the whole list</a>
{% endblock %}
