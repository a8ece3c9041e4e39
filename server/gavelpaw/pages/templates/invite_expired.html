{% extends "layout.html" %}
{% block mascot %}{% include "mascots/sleeping.svg" %}{% endblock %}
{% block heading %}This invite has expired{% endblock %}
{% block description %}Invites last 24 hours. Ask your partner to send a fresh one from Link partner.{% endblock %}
