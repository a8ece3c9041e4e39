{% extends "layout.html" %}
{% block mascot %}{% include "mascots/confused.svg" %}{% endblock %}
{% block heading %}We can’t find this invite{% endblock %}
{% block description %}The link may be old or cut short. Ask your partner to send it again.{% endblock %}
