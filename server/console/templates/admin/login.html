{% extends "admin/base.html" %}
{% load static %}

{% block title %}Sign in · {{ site_title }}{% endblock %}

{% block body %}
  <main class="sign-in">
    <form class="card stack" method="post" action="{{ app_path }}">
      {% csrf_token %}
      <img src="{% static 'common/logo.svg' %}" alt="" width="56" height="56">
      <div>
        <h1>Kilovan Dispatch</h1>
        <p class="muted">For dispatchers. Drivers sign in to the Kilovan app.</p>
      </div>
      {% if user.is_authenticated %}
        <p class="notice warning">{{ username }} has no access to this site. Sign in with another account.</p>
      {% endif %}
      {% include "console/includes/form_errors.html" %}
      {% for field in form %}{% include "console/includes/field.html" %}{% endfor %}
      <input type="hidden" name="next" value="{{ next }}">
      <button class="button primary">Sign in</button>
      <small>Forgot your password? Ask your administrator for a password link.</small>
    </form>
  </main>
{% endblock %}
