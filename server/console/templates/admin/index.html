{% extends "admin/base_site.html" %}
{% load console %}

{% block page_attributes %}data-refresh{% endblock %}

{% block status %}<span class="pill tone-neutral">Updated {% now "H:i:s" %}</span>{% endblock %}

{% block actions %}
  {% if perms.jobs.add_job and has_zone %}
    <a class="button primary" href="{% url 'admin:jobs_job_add' %}">{% render_icon "plus" %}Create request</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if perms.jobs.view_job and perms.fleet.view_driver and perms.notifications.view_pushmessage %}
    {% if not is_worker_alive %}
      <p class="notice error">The dispatch worker is not running, so drivers get no offers. Tell your administrator.</p>
    {% endif %}
    {% if not has_road_data %}
      <p class="notice warning">The server has no road data, so drivers get straight lines instead of routes. Tell your administrator.</p>
    {% endif %}
    {% if delayed_invitation %}
      <p class="notice warning">The invitation to {{ delayed_invitation.email }} has not been sent after {{ delayed_invitation.created_at|format_age }}. Check the address, or tell your administrator.</p>
    {% endif %}
    {% if not has_zone or not has_unit or not has_driver %}{% include "console/overview/setup.html" %}{% endif %}
    {% url "admin:jobs_job_changelist" as jobs_url %}
    {% url "admin:fleet_driver_changelist" as drivers_url %}
    {% url "admin:notifications_pushmessage_changelist" as pushes_url %}
    {% include "console/overview/figures.html" %}
    <div class="columns">
      <div class="stack">
        {% include "console/overview/waiting_jobs.html" with panel=waiting_jobs list_url=jobs_url|add:"?show=waiting" heading="Waiting requests" empty_text="No customer is waiting." %}
        {% include "console/overview/active_jobs.html" with panel=active_jobs list_url=jobs_url|add:"?show=active" heading="Active jobs" empty_text="No driver is on a job." %}
        {% include "console/overview/drivers.html" with panel=drivers list_url=drivers_url|add:"?show=on-shift" heading="Drivers on shift" empty_text="Nobody is on shift, so requests will wait." %}
      </div>
      <div class="stack">
        {% include "console/overview/flagged_jobs.html" with panel=flagged_jobs list_url=jobs_url|add:"?show=flagged" heading="Flagged jobs" empty_text="Nothing to review." %}
        {% include "console/overview/pushes.html" with panel=pushes list_url=pushes_url|add:"?show=undelivered" heading="Undelivered notifications" empty_text="No notification is waiting." %}
      </div>
    </div>
  {% else %}
    <section class="card flush">
      {% include "console/includes/empty.html" with icon="lock" heading="The overview is for dispatchers" text="Ask your administrator for access." %}
    </section>
  {% endif %}
{% endblock %}
