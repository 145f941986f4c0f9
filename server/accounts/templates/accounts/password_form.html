{% extends "common/page.html" %}
{% load static %}

{% block title %}Set your password{% endblock %}

{% block head %}<script type="module" src="{% static 'accounts/show-password.js' %}"></script>{% endblock %}

{% block content %}
  <h1>Set your password</h1>
  <p>You’ll sign in as <strong>{{ form.user.email }}</strong>.</p>
  <form method="post">
    <input type="hidden" name="token" value="{{ token }}">
    {# Tells password managers which account the new password belongs to. #}
    <input type="email" autocomplete="username" value="{{ form.user.email }}" readonly hidden>
    {% for field in form %}
      <div class="field">
        <label for="{{ field.id_for_label }}">{{ field.label }}</label>
        {{ field }}
        {{ field.errors }}
        {% if field.help_text %}
          <p class="hint" id="{{ field.auto_id }}_helptext" {% if field.errors %}hidden{% endif %}>{{ field.help_text }}</p>
        {% endif %}
      </div>
    {% endfor %}
    <label class="checkbox"><input id="show-password" type="checkbox"> Show what I type</label>
    <button class="button" type="submit">Save password</button>
  </form>
{% endblock %}
