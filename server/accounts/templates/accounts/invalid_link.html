{% extends "common/page.html" %}

{% block title %}Link expired{% endblock %}

{% block content %}
  <h1>This link no longer works</h1>
  <p>It has expired, was already used, or was not copied in full.</p>
  <p>For a new one, open the Kilovan app and tap <strong>Forgot password?</strong> on the sign-in screen.</p>
  <a class="button" href="kilovan://">Open the Kilovan app</a>
  <p class="hint">Dispatchers: ask your administrator for a new invitation.</p>
{% endblock %}
