{% extends "common/page.html" %}
{% load static %}

{% block title %}Set your password{% endblock %}

{% block head %}<script type="module" src="{% static 'accounts/submit-link-token.js' %}"></script>{% endblock %}

{% block content %}
  <h1>Checking your link…</h1>
  <noscript><p>Turn on JavaScript in your browser, then open the link again.</p></noscript>
  <form id="link-form" method="post" action="{% url 'password-form' %}">
    <input type="hidden" name="token">
  </form>
{% endblock %}
