{% extends "common/page.html" %}

{% block title %}Password saved{% endblock %}

{% block content %}
  <h1>Password saved</h1>
  <p>Sign in as <strong>{{ account.email }}</strong> with your new password.</p>
  {% if account.is_staff %}
    <a class="button" href="{% url 'admin:index' %}">Sign in</a>
  {% else %}
    <a class="button" href="kilovan://">Open the Kilovan app</a>
    <p class="hint">Don’t have the app on this phone yet? Ask your dispatcher for it.</p>
  {% endif %}
{% endblock %}
