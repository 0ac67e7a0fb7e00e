{% extends "base.html" %}
{% block title %}Page not found{% endblock %}
{% block lead %}There is nothing at this address.{% endblock %}
{% block content %}
<section>
  <h2>What to do</h2>
  <p>Check that the link is complete. If it is an invite, ask someone in the crew to send it
    again.</p>
  <a class="button" href="/guide">Read the guide</a>
</section>
{% endblock %}
