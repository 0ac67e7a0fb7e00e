{% extends "base.html" %}
{% from "macros.html" import mail_link %}
{% block title %}Contact{% endblock %}
{% block lead %}Questions, problems and ideas all go to {{ operator_name }}.{% endblock %}
{% block content %}
<section>
  <h2>Write to us</h2>
  <p>Our address is {{ mail_link(operator_email) }}. For a problem with the app, tell us your phone's
    model and the version shown in <b>Settings</b>. We never ask for your sign-in code.</p>
  <a class="button" href="mailto:{{ operator_email }}?subject=Conteo">Send an e-mail</a>
</section>
<section>
  <h2>Quicker answers</h2>
  <ul>
    <li>The count is off: see <a href="/guide#fix-the-count">Fix the count</a>.</li>
    <li>Someone breaks the <a href="/rules">community rules</a>: choose <b>Report</b> in the menu
      of their post.</li>
    <li>Cancelling and refunds: the App Store or Google Play handles both.</li>
  </ul>
</section>
{% endblock %}
