{% load static console %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="{% static 'common/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'console/theme.css' %}">
    <link rel="stylesheet" href="{% static 'console/layout.css' %}">
    <link rel="stylesheet" href="{% static 'console/components.css' %}">
    <link rel="stylesheet" href="{% static 'console/controls.css' %}">
    <link rel="stylesheet" href="{% static 'console/data.css' %}">
    <script src="{% static 'admin/js/theme.js' %}"></script>
    <script type="module" src="{% static 'console/forms.js' %}"></script>
    <script type="module" src="{% static 'console/refresh.js' %}"></script>
    {% block extrahead %}{% endblock %}
  </head>
  <body>
    {% block body %}
      <a class="skip-link button" href="#content">Skip to content</a>
      {% include "console/includes/sidebar.html" %}
      <main id="content">
        {% for message in messages %}
          <p class="notice {{ message.level_tag }}" role="status">{{ message }}</p>
        {% endfor %}
        <p id="refresh-error" class="notice warning" role="alert" hidden>
          The server cannot be reached, so this page is out of date. Trying again…
        </p>
        <div id="page" class="stack" {% block page_attributes %}{% endblock %}>
          <header class="page-header">
            <div>
              {% block overline %}
                {% for item in navigation_items %}
                  {% if item.is_current and item.url != request.path %}
                    <a class="overline" href="{{ item.url }}">{% render_icon "back" %}{{ item.label }}</a>
                  {% endif %}
                {% endfor %}
              {% endblock %}
              <div class="cluster"><h1>{{ title }}</h1>{% block status %}{% endblock %}</div>
            </div>
            <div class="cluster">
              {% block actions %}
                {% for action in record_actions %}
                  <a class="button {{ action.is_destructive|yesno:'danger,' }}" href="{{ action.get_url }}">{{ action.label }}</a>
                {% endfor %}
              {% endblock %}
            </div>
          </header>
          {% block content %}{% endblock %}
        </div>
      </main>
    {% endblock %}
  </body>
</html>
