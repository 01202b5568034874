:root {
  color-scheme: dark;
  --accent: #fc0;
  --border: #ffffff1f;
  --muted: #a0aab5;
  --inset: #2b2d32;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #131417;
  color: #fff;
  font:
    14px/1.4 Outfit-Regular,
    sans-serif;
}

h1,
h2,
strong,
button,
.button {
  font-family: Outfit-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 22px;
  line-height: 1.2;
}

h2 {
  font-size: 16px;
}

small {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[role='alert'] {
  color: #ff6b60;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

.phone {
  box-sizing: content-box;
  max-width: calc(100vw - 56px);
  border: 8px solid #3a3d44;
  border-radius: 48px;
}

.phone.small {
  border-radius: 20px;
}

.phone.regular {
  max-height: max(640px, 100vh - 56px);
}

@media (min-width: 860px) {
  .phone {
    position: sticky;
    top: 20px;
  }
}

.panel {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  max-width: 780px;
}

.panel header {
  grid-column: 1 / -1;
  justify-content: flex-start;
  padding: 8px 0;
}

.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: #1c1e22;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

button,
.button,
input,
select {
  height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--inset);
  color: inherit;
  font-size: 13px;
}

input,
select {
  width: 100%;
  min-width: 0;
  font-family: inherit;
  text-overflow: ellipsis;
}

button,
.button {
  flex: none;
  align-content: center;
  text-decoration: none;
  cursor: pointer;
}

button:enabled:hover,
.button:hover {
  border-color: var(--accent);
}

button:disabled {
  cursor: default;
  opacity: 0.4;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);
}

.segments button {
  height: 30px;
  padding: 0 10px;
  border-color: transparent;
  border-radius: 8px;
  color: var(--muted);
}

.segments [aria-pressed='true'] {
  background: var(--accent);
  color: #000;
}

.entries {
  max-height: 440px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.entries li {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.entries img {
  width: 160px;
  border-radius: 12px;
}
