/* The app's Text sets no font, and so takes the phone's. Icons set theirs in an inline style. */
body *:not([style*='font-family: ionicons']) {
  font-family: 'Inter', system-ui, sans-serif !important;
}

/* simulateFontScale sets these properties. */
[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

input,
textarea,
[tabindex]:focus {
  outline: none;
}

/* The native stack header has these margins, and its browser version has none. */
div:has(> div > h1[aria-level='1']):has(> div:nth-child(3)) {
  padding-inline: 16px;
}

html:has(.preview-controls) {
  background: #dde1ea;
}

/* The transform makes the body the containing block of the sheets, which have a fixed position. */
body:has(.preview-controls) {
  width: 390px;
  max-height: 844px;
  margin: 0 auto;
  overflow: visible;
  transform: translateX(-150px);
  box-shadow: 0 8px 40px rgb(16 19 26 / 20%);
}

.preview-controls {
  position: absolute;
  left: 414px;
  width: 280px;
  color: #10131a;
  font-size: 14px;
}

.preview-controls h1 {
  margin: 24px 0 12px;
  font-size: 16px;
}

.preview-controls label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 12px;
}
