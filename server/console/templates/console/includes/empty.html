{% load console %}
<div class="empty">
  <span class="tile tone-{{ tone|default:'neutral' }}">{% render_icon icon %}</span>
  <strong>{{ heading }}</strong>
  {% if text %}<p class="muted">{{ text }}</p>{% endif %}
</div>
