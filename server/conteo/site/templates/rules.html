{% extends "base.html" %}
{% from "macros.html" import mail_link %}
{% block title %}Community rules{% endblock %}
{% block lead %}Treat a crew like a good social: everyone gets to dance.{% endblock %}
{% block content %}
<section>
  <h2>The rules</h2>
  <p>They cover posts, notes, events, shared grids, handles and crew names. We do not tolerate
    objectionable content or abusive behaviour.</p>
  <ol>
    <li><b>Be respectful.</b> No harassment, threats, bullying or hate.</li>
    <li><b>Keep it safe.</b> No sexual or violent content, nothing that endangers a child, and
      nothing illegal.</li>
    <li><b>No spam.</b> No scams, unwanted advertising or deliberately wrong grids.</li>
    <li><b>Respect privacy.</b> Don't post someone's personal details without their consent.</li>
    <li><b>Share what is yours to share.</b> Credit choreographers, and don't link to pirated
      music.</li>
    <li><b>Be yourself.</b> Don't pose as another dancer, a school or our staff.</li>
  </ol>
</section>
<section>
  <h2>When someone breaks them</h2>
  <ul>
    <li><b>Report</b> the post, grid or member from its menu. They are not told who reported them.
      A post or grid that three people report is hidden until a moderator has reviewed it.</li>
    <li><b>Block</b> a person to stop seeing their posts and grids. You can undo this in
      <b>Settings</b>.</li>
    <li>A crew's owner can remove posts and members. Our moderators can remove content and suspend
      accounts.</li>
  </ul>
  <p>To appeal a decision, write to {{ operator_name }} at {{ mail_link(operator_email) }}.</p>
</section>
{% endblock %}
