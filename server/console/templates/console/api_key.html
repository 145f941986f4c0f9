{% extends "admin/base_site.html" %}
{% load console %}

{% block status %}{{ original|render_api_key_status }}{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>API key</h2>
      <dl>
        <dt>Starts with</dt><dd class="code">{{ original.prefix }}</dd>
        <dt>Issued</dt><dd>{{ original.created_at|format_time }}</dd>
        {% if original.revoked_at %}<dt>Revoked</dt><dd>{{ original.revoked_at|format_time }}</dd>{% endif %}
      </dl>
      <small>The whole key is shown only once. If it is lost, issue a new one and revoke this one.</small>
    </section>
    {% include "console/includes/history.html" %}
  </div>
{% endblock %}
