{% extends "base.html" %}
{% from "macros.html" import bar, store_links %}
{% block title %}Never lose the 1{% endblock %}
{% block lead %}The practice player for bachata and salsa dancers.{% endblock %}
{% block content %}
<section>
  <figure>
    {{ bar(current_count=1) }}
    {{ bar() }}
    {{ bar(tone="teal") }}
    <figcaption>Every row is an 8-count, and every phrase has its own colour.</figcaption>
  </figure>
  <p>Add a song and Conteo finds the count on your phone. Loop the hard part, slow it down, write
    notes on any beat, plan formations and share them with your crew.</p>
  <a class="button" href="/guide">Read the guide</a>
</section>
<section>
  <h2>Get the app</h2>
  {{ store_links(app_id, app_store_url) }}
</section>
{% endblock %}
