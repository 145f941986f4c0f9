{% load console %}
<a class="row" href="{{ push|get_record_url }}">
  <p><strong>{{ push.title }}</strong> <small>{{ push|format_recipient }} · {{ push.created_at|format_event_time }}</small></p>
  {{ push|render_push_status }}
</a>
