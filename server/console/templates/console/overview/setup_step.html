{% load console %}
<li>
  {% if is_done %}
    <span class="tile tone-primary">{% render_icon "check" %}</span>
    <p>{{ label }} <small>Done</small></p>
  {% else %}
    <span class="tile tone-info">{% render_icon icon %}</span>
    <p><a href="{{ url }}">{{ label }}</a> <small>{{ text }}</small></p>
  {% endif %}
</li>
