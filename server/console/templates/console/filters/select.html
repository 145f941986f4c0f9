<select name="{{ spec.parameter_name }}" aria-label="{{ title|capfirst }}" data-submit-on-change>
  <option value="">All {{ title }}s</option>
  {% for value, label in spec.lookup_choices %}
    <option value="{{ value }}" {% if value == spec.value %}selected{% endif %}>{{ label }}</option>
  {% endfor %}
</select>
