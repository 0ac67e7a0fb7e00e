{% extends "base.html" %}
{% from "macros.html" import store_links %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block title %}You're invited to a crew{% endblock %}
{% block lead %}Share practice notes, talk about songs and plan rehearsals in Conteo.{% endblock %}
{% block content %}
<section>
  <p class="overline">Invite code</p>
  <p class="invite-code">{{ invite_code }}</p>
  <a class="button" href="conteo://join/{{ invite_code }}">Open in Conteo</a>
</section>
<section>
  <h2>Don't have the app yet?</h2>
  <ol>
    <li>Install Conteo and sign in.</li>
    <li>Open this link again, or enter the code on the <b>Crew</b> tab.</li>
  </ol>
  {{ store_links(app_id, app_store_url) }}
</section>
{% endblock %}
