{% extends "base.html" %}
{% block title %}The Conteo guide{% endblock %}
{% block lead %}Keep the app open beside this page and try each step. A sample song is all you need.{% endblock %}
{% block content %}
<nav class="links" aria-label="Chapters">
  <a href="#find-the-1">Find the 1</a>
  <a href="#fix-the-count">Fix the count</a>
  <a href="#drill">Drill</a>
  <a href="#notes">Notes</a>
  <a href="#videos">Videos</a>
  <a href="#formations">Formations</a>
  <a href="#crews">Crews</a>
  <a href="#plans">Plans</a>
</nav>
{% for chapter in ["find-the-1", "fix-the-count", "drill", "notes", "videos", "formations", "crews", "plans"] %}
<section id="{{ chapter }}">
  <p class="overline">Chapter {{ loop.index }}</p>
  {% include "guide/" ~ chapter ~ ".html" %}
</section>
{% endfor %}
{% endblock %}
