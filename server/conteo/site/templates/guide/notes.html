{% from "macros.html" import screenshot %}
<h2>Write and share notes</h2>
<ol>
  <li>Tap a cell and write a memo, such as "Cross body lead". The cell gets a dot, and the memo
    appears beside the count as it comes up.</li>
  <li>Tap <b>Notes</b> and save the layout to a slot. A slot keeps the count, phrases, memos and
    formation, and each song has ten: one for class, one for the show.</li>
  <li>Choose <b>Export</b> on a slot and send the file by chat or mail. It holds no audio.</li>
</ol>
{{ screenshot("notes-slots", "A song's note slots") }}
<h3>Open a note you were sent</h3>
<ol>
  <li>Open the <code>.dancenote</code> file with Conteo, or tap <b>+</b> in the Library and choose
    <b>Open a note file</b>.</li>
  <li>Pick the song to attach it to. Conteo suggests the match, and shifts the note to fit if yours
    is another copy of the song.</li>
  <li>Save it, then tap <b>Load and practise</b>. It is your own copy, so your edits never reach the
    sender.</li>
</ol>
