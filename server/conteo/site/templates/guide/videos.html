{% from "macros.html" import screenshot %}
<h2>Practise with a video</h2>
<ol>
  <li>Copy a YouTube link. In the Library, tap <b>+</b>, choose <b>Video link</b> and paste it.</li>
  <li>If you are signed in and another dancer has shared a grid for it, tap <b>Use</b>, and you are
    ready.</li>
  <li>Otherwise, play the video and tap along. Make your first tap a 1, then tap every beat.</li>
  <li>If the count drifts later on, tap through that stretch too. A missed tap does no harm.</li>
  <li>When it is right, choose <b>Share grid</b> to help the next dancer. Your memos stay private.</li>
</ol>
{{ screenshot("video-grids", "A pasted link, with the grids other dancers have shared") }}
<p class="tip">Tapping never uses an analysis. A linked video needs a connection; a video you filmed
  in class is added with <b>Pick a file</b>, works offline and can be mirrored.</p>
