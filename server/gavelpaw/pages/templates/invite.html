{% extends "layout.html" %}
{% block mascot %}{% include "mascots/caring.svg" %}{% endblock %}
{% block heading %}{% if inviter_name %}{{ inviter_name }} invited you{% else %}You’re invited{% endif %}{% endblock %}
{% block description %}Link up on Gavelpaw, and let Judge Miso hear both sides of your next squabble.{% endblock %}
{% block action %}
<p class="code" role="img" aria-label="Link code {{ code | join(' ') }}">
  {% for character in code %}<span>{{ character }}</span>{% endfor +%}
</p>
<a class="button" href="gavelpaw://link?code={{ code }}">Open in Gavelpaw</a>
<p class="hint">New here? Install Gavelpaw, then enter this code under Link partner. It works once.</p>
{% endblock %}
