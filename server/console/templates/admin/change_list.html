{% extends "admin/base_site.html" %}
{% load admin_list admin_urls console %}

{% block actions %}
  {% if has_add_permission %}
    <a class="button primary" href="{% url cl.opts|admin_urlname:'add' %}">{% render_icon "plus" %}{{ cl.model_admin.add_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if cl.search_help_text %}
    <form class="toolbar" role="search">
      {% for spec in cl.filter_specs|slice:":1" %}{% admin_list_filter cl spec %}{% endfor %}
      <div class="search">
        <button class="icon-button" aria-label="Search">{% render_icon "search" %}</button>
        <input type="search" name="q" value="{{ cl.query }}" maxlength="128" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
      </div>
      {% for spec in cl.filter_specs|slice:"1:" %}{% admin_list_filter cl spec %}{% endfor %}
    </form>
  {% endif %}
  <section class="card flush">
    {% if cl.result_list %}
      {% result_list cl %}
      <footer class="card-footer">
        <span class="muted">
          {{ cl.first_row_number }}–{{ cl.last_row_number }}
          {% if not cl.has_more_rows %}of {{ cl.last_row_number }}{% elif not cl.get_next_url %}· Search or filter to see more{% endif %}
        </span>
        <nav class="cluster" aria-label="Pages">
          {% if cl.get_previous_url %}<a class="button" href="{{ cl.get_previous_url }}">Previous</a>{% endif %}
          {% if cl.get_next_url %}<a class="button" href="{{ cl.get_next_url }}">Next</a>{% endif %}
        </nav>
      </footer>
    {% elif cl.query or cl.has_active_filters or cl.page_num > 1 %}
      {% include "console/includes/empty.html" with icon="search" heading="Nothing matches" text="Check the search text and the filters." %}
      <footer class="card-footer"><a href="{{ request.path }}">Show all {{ cl.opts.verbose_name_plural }}</a></footer>
    {% else %}
      {% include "console/includes/empty.html" with icon="inbox" tone="primary" heading="Nothing here yet" text=cl.model_admin.empty_list_message %}
    {% endif %}
  </section>
{% endblock %}
