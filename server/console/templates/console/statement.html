{% extends "admin/base_site.html" %}
{% load console %}

{% block page_attributes %}{% if not original.written_at %}data-refresh{% endif %}{% endblock %}

{% block status %}{{ original|render_statement_status }}{% endblock %}

{% block content %}
  {% if original.written_at %}
    <div class="columns">
      <div class="stack">
        <div class="hero {{ totals|yesno:',idle' }}">
          {% for row in totals %}
            <p>
              <span class="overline">Payable</span><b>{{ row.total|format_money:row.currency }}</b>
              <small>
                {{ row.job_count }} job{{ row.job_count|pluralize }}
                {% if row.carried_amount %}· includes {{ row.carried_amount|format_money:row.currency }} from earlier periods{% endif %}
              </small>
            </p>
          {% empty %}
            <p><span class="overline">Payable</span><b>Nothing</b><small>Every job up to the last day is already stated or held for review</small></p>
          {% endfor %}
        </div>
        {% if driver_totals %}
          <section class="card flush">
            <h2>Drivers</h2>
            {% for row in driver_totals %}
              <a class="row" href="{% url 'admin:fleet_driver_change' row.driver_id %}">
                <p><strong>{{ row.name }}</strong> <small>{{ row.job_count }} job{{ row.job_count|pluralize }}</small></p>
                <span class="nowrap">{{ row.total|format_money:row.currency }}</span>
              </a>
            {% endfor %}
            {% if driver_totals|length == max_driver_count %}
              <footer class="card-footer muted">These are the first {{ max_driver_count }}. The file lists every driver.</footer>
            {% endif %}
          </section>
        {% endif %}
      </div>
      <div class="stack">
        <section class="card flush">
          <h2>Download CSV</h2>
          {% include "console/includes/download_row.html" with kind="drivers" label="Per driver" text="What each driver is owed" %}
          {% include "console/includes/download_row.html" with kind="jobs" label="Per job" text="Each amount in this statement" %}
          {% include "console/includes/download_row.html" with kind="flagged" label="Held for review" text="Flagged jobs, which are not paid yet" %}
        </section>
        <section class="card">
          <dl>
            <dt>Time zone</dt><dd>{{ original.time_zone }}</dd>
            <dt>Written</dt><dd>{{ original.written_at|format_time }}</dd>
            <dt>Requested by</dt><dd>{{ original.created_by|default:"–" }}</dd>
          </dl>
        </section>
      </div>
    </div>
  {% else %}
    <section class="card flush">
      {% include "console/includes/empty.html" with icon="file" tone="warning" heading="Preparing the statement" text="The files appear here by themselves. If it takes more than a few minutes, ask your administrator to check the Celery worker." %}
    </section>
  {% endif %}
{% endblock %}
