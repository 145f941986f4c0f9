{% extends "admin/base.html" %}

{% block title %}{{ title }} · {{ site_title }}{% endblock %}
