{% load console %}
{% if history_entries %}
  <section class="card">
    <h2>Latest changes</h2>
    <ol class="timeline">
      {% for entry in history_entries %}
        <li>{{ entry.get_change_message }} <small>{{ entry.action_time|format_time }} · {{ entry.user.email }}</small></li>
      {% endfor %}
    </ol>
  </section>
{% endif %}
