{% for error in form.non_field_errors %}
  <p class="notice error" role="alert">{{ error }}</p>
{% empty %}
  {% if form.errors %}<p class="notice error" role="alert">Check the marked fields.</p>{% endif %}
{% endfor %}
