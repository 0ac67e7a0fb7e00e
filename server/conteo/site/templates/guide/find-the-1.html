{% from "macros.html" import bar, screenshot %}
<h2>Find the 1</h2>
<ol>
  <li>In the <b>Library</b>, tap <b>+</b>, then <b>Try sample songs</b>. For your own music, choose
    <b>Pick a file</b>: any audio or video of 20 seconds to 60 minutes. It is analysed on your phone
    and never uploaded.</li>
  <li>Open a song and press play. The big number is the count, and the cursor follows it across the
    grid.</li>
  <li>Count out loud for a few rows, then look away and try to land on the 1 yourself.</li>
</ol>
{{ screenshot("library-filled", "The Library, with each song's phrases as a coloured strip") }}
<h3>Read the grid</h3>
<p>Each row is one 8-count, called a bar. Counts 4 and 8 are round: that is the tap in bachata and
  the pause in salsa. Each colour is a phrase, where the music moves into something new.</p>
<figure>
  {{ bar(current_count=1) }}
  {{ bar(beat_count=4) }}
  {{ bar(tone="teal") }}
  <figcaption>A short row is not a mistake. The band played four extra beats, and the count starts
    again with the new phrase.</figcaption>
</figure>
{{ screenshot("player-playing", "The Player: the waveform, the big count and the grid") }}
<p class="tip">Two beats before a new phrase, the count card takes its colour, so you can prepare
  your next move. Change <b>Warning beats</b> in <b>Settings</b> to get 1 to 4.</p>
