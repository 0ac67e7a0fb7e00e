<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.title() }} · Conteo</title>
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/static/site.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="36" height="36">Conteo</a>
    </header>
    <main>
      <h1>{% block title %}{% endblock %}</h1>
      <p class="lead">{% block lead %}{% endblock %}</p>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav aria-label="Site">
        <a href="/guide">Guide</a>
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
        <a href="/rules">Community rules</a>
        <a href="/delete-account">Delete account</a>
        <a href="/contact">Contact</a>
      </nav>
      <p>Conteo is run by {{ operator_name }}.</p>
    </footer>
  </body>
</html>
