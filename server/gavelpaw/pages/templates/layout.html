<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ self.heading() }} · Gavelpaw</title>
    <meta name="description" content="{{ self.description() }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Gavelpaw" />
    <meta property="og:title" content="{{ self.heading() }}" />
    <meta property="og:description" content="{{ self.description() }}" />
    <meta property="og:image" content="{{ base_url }}/static/invite-card.png" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <meta property="og:image:alt" content="Judge Miso, a ginger cat in a judge’s wig" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/static/mascots/idle.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header class="brand">Gavelpaw</header>
    <main>
      <section class="card">
        <div class="scene" aria-hidden="true">{% block mascot %}{% endblock %}</div>
        <div class="content">
          <h1>{% block heading %}{% endblock %}</h1>
          <p class="lead">{% block description %}{% endblock %}</p>
          {% block action %}
          <a class="button secondary" href="gavelpaw://">Open Gavelpaw</a>
          {% endblock %}
        </div>
      </section>
      <section class="about">
        <h2>Two sides. One very fair cat.</h2>
        <ol class="steps">
          <li>Each of you writes in secret</li>
          <li>Judge Miso weighs both sides</li>
          <li>You learn what really hurt</li>
        </ol>
        {% if app_store_url or play_store_url %}
        <p class="stores">
          {% if app_store_url %}
          <a class="button secondary" href="{{ app_store_url }}">Get it for iPhone</a>
          {% endif %}
          {% if play_store_url %}
          <a class="button secondary" href="{{ play_store_url }}">Get it for Android</a>
          {% endif %}
        </p>
        {% endif %}
      </section>
    </main>
    <footer>Verdicts are written by AI, for fun and conversation.<br />They carry no legal force.</footer>
  </body>
</html>
