{% load console %}
<div class="columns figures">
  <div class="hero {{ drivers.rows|yesno:',idle' }}">
    <a href="{{ jobs_url }}?show=waiting">
      <span class="overline">Waiting</span><b>{{ waiting_jobs.count_label }}</b>
      <small>{% if waiting_jobs.rows %}Longest: {{ waiting_jobs.rows.0.requested_at|format_age }}{% else %}No queue{% endif %}</small>
    </a>
    <a href="{{ jobs_url }}?show=active"><span class="overline">Active</span><b>{{ active_jobs.count_label }}</b><small>Driving or charging</small></a>
    <a href="{{ drivers_url }}?show=on-shift"><span class="overline">On shift</span><b>{{ drivers.count_label }}</b><small>In all zones</small></a>
  </div>
  <div class="counters">
    <a class="card" href="{{ jobs_url }}?show=flagged">
      <span class="tile tone-{{ flagged_jobs.rows|yesno:'warning,neutral' }}">{% render_icon "flag" %}</span>
      <b>{{ flagged_jobs.count_label }}</b><small>To review</small>
    </a>
    <a class="card" href="{{ pushes_url }}?show=undelivered">
      <span class="tile tone-{{ pushes.rows|yesno:'danger,neutral' }}">{% render_icon "bell" %}</span>
      <b>{{ pushes.count_label }}</b><small>Undelivered</small>
    </a>
  </div>
</div>
