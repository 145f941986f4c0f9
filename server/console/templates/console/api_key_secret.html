{% extends "admin/base_site.html" %}
{% load console %}

{% block content %}
  <section class="card stack narrow">
    <p class="notice warning">Copy the key now. It is not stored and cannot be shown again.</p>
    <div class="field">
      <label for="secret">{{ api_key.name }}</label>
      <input id="secret" class="code" value="{{ api_key.secret }}" readonly>
      <small>The customer app’s backend sends it as <span class="code">Authorization: Api-Key KEY</span>.</small>
    </div>
    <div class="cluster">
      <button class="button primary" type="button" data-copy="secret">Copy key</button>
      <a class="button" href="{{ api_key|get_record_url }}">Done</a>
    </div>
  </section>
{% endblock %}
