{% load console %}
<section class="card" aria-label="Audit trail">
  <h2>Audit trail</h2>
  <ol class="timeline">
    {% for entry in audit_entries %}
      <li>
        <strong>{{ entry }}</strong>
        {% if entry.energy_kwh != entry.previous_energy_kwh or entry.earnings != entry.previous_earnings %}
          from {{ entry.previous_energy_kwh|format_energy }} ({{ entry.previous_earnings|format_money:job.currency }})
          to {{ entry.energy_kwh|format_energy }} ({{ entry.earnings|format_money:job.currency }})
        {% endif %}
        {% if entry.reason %}<p>{{ entry.reason|linebreaksbr }}</p>{% endif %}
        <small>{{ entry.at|format_time }} · {{ entry.actor.email|default:"Automatic" }}</small>
      </li>
    {% endfor %}
  </ol>
  {% if not audit_entries %}<p class="muted">No dispatcher has acted on this job.</p>{% endif %}
</section>
