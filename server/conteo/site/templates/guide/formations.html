{% from "macros.html" import screenshot %}
<h2>Plan a formation</h2>
<ol>
  <li>In the Player, open <b>Formation</b> and add your dancers, from 2 to 24.</li>
  <li>Go to the first beat and drag them into place, or pick a preset such as a line, a V or a rueda.
    That makes a keyframe.</li>
  <li>Go one bar later and drag them into the next shape.</li>
  <li>Press play. The dancers travel between the shapes with the music, and a warning marks paths
    that collide.</li>
</ol>
{{ screenshot("formation", "The formation editor") }}
<p>To keep a shape and only then move, go to the beat where the move should begin and choose
  <b>Hold until here</b>.</p>
<p class="tip">The formation travels in note slots. Export one, and each dancer can follow their own
  path at home.</p>
