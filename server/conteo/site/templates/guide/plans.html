<h2>The free plan and Pro</h2>
<p>Every feature is free, for 3 songs and 10 analyses. Sample songs don't count, and neither does an
  analysis that fails or that you cancel. Pro removes both limits.</p>
<p>If Pro ends, your 3 most recently played songs stay open. The others are locked but kept, and you
  can still export their notes.</p>
<p class="tip">On a new phone, sign in and tap <b>Restore</b> to get Pro back. Songs are never stored
  on our server, so export the notes you want to take with you.</p>
