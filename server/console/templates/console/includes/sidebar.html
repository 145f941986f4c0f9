{% load static console %}
<aside class="sidebar">
  <a class="brand" href="{% url 'admin:index' %}">
    <img src="{% static 'common/logo.svg' %}" alt="" width="38" height="38">
    <span>Kilovan <small>Dispatch</small></span>
  </a>
  <nav aria-label="Main">
    {% for item in navigation_items %}
      <a href="{{ item.url }}" {% if item.is_current %}aria-current="page"{% endif %}>{% render_icon item.icon %}{{ item.label }}</a>
    {% endfor %}
  </nav>
  <form class="account" method="post" action="{% url 'admin:logout' %}">
    {% csrf_token %}
    <input type="hidden" name="next" value="{% url 'admin:index' %}">
    <p>{{ user.email }} <small>Times are in {{ time_zone_name }}</small></p>
    <button class="icon-button theme-toggle" type="button" title="Switch theme" aria-label="Switch theme">{% render_icon "moon" %}</button>
    <a class="icon-button" href="{% url 'admin:password_change' %}" title="Change password" aria-label="Change password">{% render_icon "lock" %}</a>
    <button class="icon-button" title="Sign out" aria-label="Sign out">{% render_icon "exit" %}</button>
  </form>
</aside>
