/* The app's Text sets no font, and so takes the phone's. Icons set theirs in an inline style. */
body *:not([style*='font-family']) {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
}

input,
textarea,
[tabindex]:focus {
  outline: none;
}
