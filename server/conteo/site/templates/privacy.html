{% extends "base.html" %}
{% from "macros.html" import mail_link %}
{% block title %}Privacy{% endblock %}
{% block lead %}Your music never leaves your phone. Conteo has no advertising and no tracking.{% endblock %}
{% block content %}
<section>
  <h2>What stays on your phone</h2>
  <p>Audio and video files are analysed on your phone. They stay there, with your grids, memos, note
    slots, formations and settings. A note or a video's grid leaves only when you share it, and
    neither contains audio.</p>
</section>
<section>
  <h2>What we store if you sign in</h2>
  <ul>
    <li><b>Your account:</b> e-mail address, handle, language, an account ID, your sign-ins, and the
      name and public key of each passkey. Your fingerprint and face never reach us.</li>
    <li><b>Your plan:</b> how many analyses you have used, and your subscription's store ID, product
      and dates. We never see payment details.</li>
    <li><b>What you share:</b> crews, posts, attached notes, events and video grids, and which
      shared grids you used. A thread holds its song's title and identifier.</li>
    <li><b>Safety:</b> your reports and blocks, and when you accepted the community rules.</li>
    <li><b>Abuse prevention:</b> a keyed hash of your IP and e-mail addresses, for about a day
      after a sign-in attempt. The service's logs hold neither address.</li>
  </ul>
  <p>We use this to provide the service you asked for, and in our legitimate interest of keeping it
    safe. We do not sell it. We keep it until you delete it or
    <a href="/delete-account">delete your account</a>.</p>
</section>
<section>
  <h2>Who sees it</h2>
  <ul>
    <li>Members of your crews see your handle, posts, notes and events. Any signed-in dancer can see
      a grid you share, with your handle. No other dancer sees your e-mail address.</li>
    <li>Our moderators see content that has been reported.</li>
    <li>Our hosting, storage and e-mail providers process data on our behalf.</li>
    <li>Apple or Google handles your purchase and tells us its status.</li>
    <li>When you open a linked video, your phone connects to YouTube, under
      <a href="https://policies.google.com/privacy">Google's privacy policy</a>. If you are signed
      in, the app also asks our server for that video's shared grids.</li>
  </ul>
</section>
<section>
  <h2>Your rights</h2>
  <p>{{ operator_name }} is the controller of your data. Write to {{ mail_link(operator_email) }} to
    get a copy of it, to correct or delete it, or to restrict or object to its use. You can also
    complain to your data protection authority. Accounts are not for children under 13.</p>
</section>
{% endblock %}
