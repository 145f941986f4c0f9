<label class="cluster muted">
  {{ title }}
  <input type="date" name="{{ spec.parameter_name }}" value="{{ spec.value|default:'' }}" min="1970-01-01" max="2199-12-31">
</label>
<button class="button">Apply</button>
