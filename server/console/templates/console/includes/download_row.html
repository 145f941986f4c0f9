{% load console %}
<a class="row" href="{% url 'admin:reports_statement_download' original.id kind %}">
  <p><strong>{{ label }}</strong> <small>{{ text }}</small></p>
  <span class="tile tone-primary">{% render_icon "download" %}</span>
</a>
