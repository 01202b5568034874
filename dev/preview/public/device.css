:root {
  color-scheme: light dark;
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* Text under a font scale other than 1. See simulateFontScale.js. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* The status bar and home indicator, in black or white against whatever lies under them. */
.system-bars {
  --status-top: calc(var(--inset-top) * 0.6 - 7px);
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask:
    url(/status-clock.svg) left 28px top var(--status-top) / 40px 12px no-repeat,
    url(/status-icons.svg) right 24px top var(--status-top) / 66px 12px no-repeat,
    linear-gradient(#000, #000) center bottom 8px / 134px min(4px, var(--inset-bottom)) no-repeat;
}

.time-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  margin: auto;
  padding: 24px;
  border-radius: 24px;
  background: light-dark(#fff, #222);
  box-shadow: 0 0 0 100vmax #0009;
  font: 16px Outfit-SemiBold;
}

.time-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.time-picker input {
  padding: 8px 12px;
  border: 1px solid #8886;
  border-radius: 14px;
  font: 32px Outfit-Bold;
}

.time-picker button {
  height: 44px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

.time-picker [type='submit'] {
  background: #fc0;
  color: #000;
}
