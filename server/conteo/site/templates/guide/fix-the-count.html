{% from "macros.html" import bar, screenshot %}
<h2>Fix the count</h2>
<p>No analysis is right every time. Every fix is saved at once and can be undone, and your memos stay
  at their moment in the music.</p>
<ol>
  <li>Play the song and watch which cell the cursor is on when you hear the 1.</li>
  <li>Press and hold that cell, and choose <b>Count from here</b>.</li>
</ol>
<figure>
  {{ bar(current_count=3) }}
  <figcaption>You hear the 1 where the grid says 3…</figcaption>
</figure>
<figure>
  {{ bar(current_count=1, first_count=7) }}
  <figcaption>…and after Count from here, the whole song follows you.</figcaption>
</figure>
{{ screenshot("notes-cell-menu", "Holding a cell opens its menu") }}
<h3>Match the fix to what you hear</h3>
<ul>
  <li><b>Right at first, wrong after a break:</b> hold the first cell of the new section and choose
    <b>Start phrase here</b>. Earlier counts stay as they are.</li>
  <li><b>The 1 falls on your 5:</b> tap the BPM to open <b>Tempo</b>, then <b>Swap 1 and 5</b>.</li>
  <li><b>Always between the beats:</b> choose <b>Half a beat</b>, or nudge <b>Fine timing</b>.</li>
  <li><b>Too fast or too slow:</b> try <b>Half tempo</b> or <b>Double tempo</b>, type the BPM, or tap
    4 to 8 beats starting on a 1. Then <b>Fit to the music</b> follows the band near that tempo.</li>
</ul>
{{ screenshot("notes-tempo", "The Tempo sheet") }}
<p class="tip">None of these uses an analysis. Only <b>Re-analyse song</b> does.</p>
