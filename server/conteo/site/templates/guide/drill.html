{% from "macros.html" import screenshot %}
<h2>Drill the hard part</h2>
<ol>
  <li>Hold the cell where the move begins and choose <b>Loop from here</b>. Hold the cell where it
    ends and choose <b>Loop to here</b>. To loop a whole phrase, just tap its label.</li>
  <li>Lower the speed to 0.7×. The music slows down and keeps its pitch.</li>
  <li>Open <b>Practice</b> and set a <b>Count-in</b> of 8, so you have time to reset before each
    pass.</li>
  <li>Turn on the <b>Speed ramp</b> from 0.7× to 1×. Each pass is 0.05× faster. Put the phone down
    and dance.</li>
</ol>
{{ screenshot("practice-top", "The Practice sheet: click, step pattern, count-in and speed ramp") }}
<h3>Without looking at the phone</h3>
<ul>
  <li>The <b>Count click</b> plays over audio files, with its own sounds for 1 and 5.</li>
  <li>A <b>Step pattern</b> (Bachata, Salsa On1 or Salsa On2) sets which counts click. It never moves
    the 1.</li>
  <li>The <b>Full-screen count</b> can be read across a studio, and <b>Vibrate on the 1</b> lets you
    feel it.</li>
</ul>
{{ screenshot("player-fullscreen", "The full-screen count") }}
<p class="tip">Wireless headphones play late, so the count looks early. Set <b>Headphone delay</b> in
  Practice rather than moving the grid.</p>
