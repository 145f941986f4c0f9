{% load static %}
<figure class="map">
  <svg viewBox="0 0 {{ map.width }} {{ map.height }}" role="img" aria-label="Map: {{ map.caption }}">
    {% for kind, path in map.paths.items %}<path class="map-{{ kind }}" d="{{ path }}"/>{% endfor %}
    {% for kind, position in map.markers.items %}
      <g class="map-{{ kind }}" transform="translate({{ position.0 }} {{ position.1 }})">
        <title>{{ kind|capfirst }}</title>
        <circle r="34" opacity="0.2"/>
        <circle r="20"/>
        <use href="{% static 'console/icons.svg' %}#{% if kind == 'van' %}truck{% else %}zap{% endif %}" x="-11" y="-11" width="22" height="22"/>
      </g>
    {% endfor %}
  </svg>
  <figcaption>
    {{ map.caption }}
    <small>{% if map.has_streets %}© OpenStreetMap contributors{% else %}No streets to show here{% endif %}</small>
  </figcaption>
</figure>
