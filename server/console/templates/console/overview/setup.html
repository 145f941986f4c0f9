<section class="card stack">
  <h2>Set up your fleet</h2>
  <ol class="steps">
    {% url "admin:fleet_zone_add" as url %}
    {% include "console/overview/setup_step.html" with is_done=has_zone icon="map" label="Add a zone" text="The area that you serve" %}
    {% url "admin:fleet_unit_add" as url %}
    {% include "console/overview/setup_step.html" with is_done=has_unit icon="battery" label="Register a unit" text="Its serial number and public key" %}
    {% url "admin:fleet_driver_add" as url %}
    {% include "console/overview/setup_step.html" with is_done=has_driver icon="truck" label="Register a driver" text="They get an invitation by email" %}
  </ol>
</section>
