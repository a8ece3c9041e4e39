{% extends "layout.html" %}
{% block mascot %}{% include "mascots/idle.svg" %}{% endblock %}
{% block heading %}A case is waiting for you{% endblock %}
{% block description %}Judge Miso would like to hear your side. Until the verdict, only the judge reads it.{% endblock %}
{% block action %}
<a class="button" href="gavelpaw://cases/{{ case_id }}">Open in Gavelpaw</a>
<p class="hint">Only the two of you can open this case.</p>
{% endblock %}
