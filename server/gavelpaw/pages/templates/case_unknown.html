{% extends "layout.html" %}
{% block mascot %}{% include "mascots/confused.svg" %}{% endblock %}
{% block heading %}This link is incomplete{% endblock %}
{% block description %}Open Gavelpaw, and you’ll find your cases on Home.{% endblock %}
