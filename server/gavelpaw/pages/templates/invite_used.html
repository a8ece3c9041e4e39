{% extends "layout.html" %}
{% block mascot %}{% include "mascots/idle.svg" %}{% endblock %}
{% block heading %}This invite has been used{% endblock %}
{% block description %}Each invite works once. If that was you, you’re all set. If not, ask your partner for a new one.{% endblock %}
