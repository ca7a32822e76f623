/* Makes the browser follow React Native's rules where the two differ. */

/* In a right-to-left layout, React Native swaps a Text's left and right alignment. */
html[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

html[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
}

/* A phone draws no focus outline around an input, and no permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
