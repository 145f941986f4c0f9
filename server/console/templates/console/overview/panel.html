<section class="card flush" aria-label="{{ heading }}">
  <h2>{{ heading }}</h2>
  {% if panel.rows %}{% block rows %}{% endblock %}{% else %}<p class="card-note">{{ empty_text }}</p>{% endif %}
  {% if panel.has_more_rows %}
    <footer class="card-footer"><a href="{{ list_url }}">Show all {{ panel.count_label }}</a></footer>
  {% endif %}
</section>
