/* A browser scrolls `overflow: hidden` boxes to reveal a focused field; a phone does not. */
[role="dialog"],
[role="dialog"] > div {
  overflow: clip !important;
}

/*
 * A covered screen keeps its layout, as on a phone. Under `display: none` every row of a
 * FlashList measures 0 px, so the list would render all its rows and load all its pages.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
