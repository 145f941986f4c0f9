{% csrf_token %}
<input type="hidden" name="submission_id" value="{{ submission_id }}" autocomplete="off">
{% include "console/includes/form_errors.html" %}
