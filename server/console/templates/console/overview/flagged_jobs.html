{% extends "console/overview/panel.html" %}
{% load console %}

{% block rows %}
  {% for job in panel.rows %}
    <a class="row" href="{{ job|get_record_url }}">
      <p><strong>{{ job }}</strong> <small>{% if job.driver %}{{ job.driver }} · {% endif %}{{ job.flag_reason|truncatechars:120 }}</small></p>
      <span class="nowrap">{{ job.earnings|format_money:job.currency }}</span>
    </a>
  {% endfor %}
{% endblock %}
