{% extends "admin/base_site.html" %}
{% load console %}

{% block status %}{{ original|render_staff_role }}{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>Account</h2>
      <dl>
        <dt>Created</dt><dd>{{ original.created_at|format_time }}</dd>
        <dt>Password</dt><dd>{{ original.has_usable_password|yesno:"Set,Not set yet" }}</dd>
        <dt>Last sign-in</dt><dd>{{ original.last_login|format_time_ago }}</dd>
      </dl>
    </section>
    {% include "console/includes/history.html" %}
  </div>
{% endblock %}
