{% load console %}
<section class="card flush" aria-label="Offers">
  <h2>Offers</h2>
  {% for offer in offers %}
    <a class="row" href="{{ offer.driver|get_record_url }}">
      <p>
        <strong>{{ offer.driver }}</strong>
        <small>{{ offer.created_at|format_event_time }} · {{ offer.drive_seconds|format_duration }} away</small>
      </p>
      {{ offer|render_offer_outcome }}
    </a>
  {% empty %}
    <p class="card-note">{% if job.status == "requested" %}None yet. An offer goes out when a driver in the zone is available.{% else %}None.{% endif %}</p>
  {% endfor %}
  {% if offer_count > offers|length %}
    <footer class="card-footer muted">The latest {{ offers|length }} of {{ offer_count }}</footer>
  {% endif %}
</section>
