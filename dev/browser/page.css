/* A browser scrolls `overflow: hidden` boxes to reveal a focused field; a phone does not. */
[role="dialog"],
[role="dialog"] > div {
  overflow: clip !important;
}
