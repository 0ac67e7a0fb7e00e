{% from "macros.html" import screenshot %}
<h2>Work as a crew</h2>
<ol>
  <li>Open the <b>Crew</b> tab and sign in.</li>
  <li>Create a crew and send its invite link, or join one with its 8-character code.</li>
  <li>Post on the board and attach a note slot, so everyone practises the same counts.</li>
  <li>Keep talk about one song in its thread, and put the next rehearsal in the
    <b>Calendar</b>. Everyone sees it in their own time zone.</li>
</ol>
{{ screenshot("crew-board", "A crew's board, with a shared note") }}
<p>Offline, you can still read saved posts. If someone breaks the
  <a href="/rules">community rules</a>, choose <b>Report</b> or <b>Block</b> in the menu of their
  post.</p>
