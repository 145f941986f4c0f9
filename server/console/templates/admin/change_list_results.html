<div class="table">
  <table>
    <thead>
      <tr>
        {% for header in result_headers %}
          {% if not header.sortable %}
            <th scope="col">{{ header.text }}</th>
          {% elif header.sort_priority == 1 %}
            <th scope="col" aria-sort="{{ header.ascending|yesno:'ascending,descending' }}"><a href="{{ header.url_toggle }}">{{ header.text }}</a></th>
          {% else %}
            <th scope="col"><a href="{{ header.url_primary }}">{{ header.text }}</a></th>
          {% endif %}
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for result in results %}<tr>{% for cell in result %}{{ cell }}{% endfor %}</tr>{% endfor %}
    </tbody>
  </table>
</div>
