{% extends "base.html" %}
{% block title %}This invite link is incomplete{% endblock %}
{% block lead %}An invite link ends with a code of 8 letters and digits.{% endblock %}
{% block content %}
<section>
  <h2>What to do</h2>
  <p>Ask someone in the crew to send the link again. If you have the code, open Conteo and enter it
    on the <b>Crew</b> tab.</p>
</section>
{% endblock %}
