{% extends "base.html" %}
{% from "macros.html" import mail_link %}
{% block title %}Delete your account{% endblock %}
{% block lead %}Deleting your Conteo account is permanent. The songs on your phone stay.{% endblock %}
{% block content %}
<section>
  <h2>In the app</h2>
  <ol>
    <li>Open <b>Settings</b>, and sign in if you are signed out.</li>
    <li>Choose <b>Delete account</b> and confirm. It takes effect at once.</li>
  </ol>
  <h3>Without the app</h3>
  <p>Write to {{ mail_link(operator_email) }} from the address you sign in with. {{ operator_name }}
    will confirm that the request is yours and delete the account within 30 days.</p>
  <p class="tip"><b>Deleting your account does not cancel Pro.</b> Cancel the subscription in the
    App Store or Google Play, or it keeps renewing.</p>
</section>
<section>
  <h2>What is deleted</h2>
  <ul>
    <li>Your e-mail address, handle, passkeys and sign-ins.</li>
    <li>Your posts, the notes attached to them, and the grids you shared.</li>
    <li>Your crew memberships. A crew you own passes to its longest-standing member, or is deleted
      if you were the only one.</li>
  </ul>
  <h3>What is kept</h3>
  <ul>
    <li>Songs, grids, memos, note slots and formations on your phone.</li>
    <li>Copies of your notes and grids that other dancers already saved to their phones.</li>
    <li>Calendar events you added and reports you filed, no longer linked to you.</li>
    <li>The store's ID and dates of a subscription, no longer linked to you, until 400 days after
      it ends. This lets you restore it to a new account.</li>
  </ul>
</section>
{% endblock %}
