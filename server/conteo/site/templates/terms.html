{% extends "base.html" %}
{% from "macros.html" import mail_link %}
{% block title %}Terms of use{% endblock %}
{% block lead %}The agreement between you and {{ operator_name }} ("we") for using Conteo.{% endblock %}
{% block content %}
<section>
  <h2>Using Conteo</h2>
  <p>By using Conteo you accept these terms. We give you a personal, non-transferable licence to use
    the app on your devices, for practising, teaching and performing.</p>
  <p>You can use the player without an account. An account needs an e-mail address that you control,
    and you must be at least 13, or older where your country requires it for online services. You are
    responsible for what is done with your account.</p>
  <h3>Music and video</h3>
  <p>Add only files that you have the right to use. They stay on your phone, and we keep no backup
    of them or of your notes. Linked videos play in YouTube's own player, under the
    <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>, which you accept by
    playing one.</p>
</section>
<section>
  <h2>The free plan and Pro</h2>
  <ul>
    <li>The free plan has every feature, for 3 songs and 10 analyses. Pro removes both limits.</li>
    <li>Pro is a monthly or annual subscription. The App Store or Google Play charges the price
      shown before you buy.</li>
    <li>It renews automatically unless you cancel in your store account at least 24 hours before
      the period ends. The store handles refunds.</li>
    <li>One purchase belongs to one Conteo account.</li>
    <li>When Pro ends, your 3 most recently played songs stay open. The others are locked, never
      deleted.</li>
  </ul>
</section>
<section>
  <h2>What you share</h2>
  <p>Your posts, notes and grids stay yours. You let us store them and show them to the people you
    share them with, who may keep their own copy of a note or a grid.</p>
  <p>Everything you share must follow the <a href="/rules">community rules</a>. We do not tolerate
    objectionable content or abusive users, and may remove content or suspend an account that breaks
    the rules. Do not disrupt the service or try to reach other people's data.</p>
</section>
<section>
  <h2>Our responsibility</h2>
  <p>An automatic count can be wrong and the service can be interrupted, so Conteo is provided as it
    is. As far as the law allows, we are not liable for indirect loss, and our liability is limited
    to what you paid in the last 12 months. Nothing here limits your rights as a consumer.</p>
  <h3>Ending and changes</h3>
  <p>You can <a href="/delete-account">delete your account</a> at any time. We publish changes to
    these terms on this page, and tell account holders before an important one takes effect.</p>
  <p>Questions go to {{ mail_link(operator_email) }}.</p>
</section>
{% endblock %}
