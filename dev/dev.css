.dev {
  color-scheme: dark;
  padding: 6px 8px;
  background: #000;
  color: #c9d1dc;
  font:
    12px system-ui,
    sans-serif;
}
.dev nav,
.dev fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.dev fieldset {
  margin: 6px 0 0;
  padding: 0;
  border: 0;
}
.dev fieldset:disabled {
  opacity: 0.5;
}
.dev legend {
  float: left;
  width: 48px;
  padding: 0;
  font-weight: 600;
}
.dev label {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
}
.dev input {
  margin: 0;
}
.dev button {
  padding: 5px 10px;
  border: 1px solid #2a3240;
  border-radius: 6px;
  background: #161b23;
  color: inherit;
  font: inherit;
}
.dev button[aria-expanded='true'] {
  border-color: currentColor;
}
.dev a {
  margin-left: auto;
  color: #45c8d0;
}
.dev .hinge {
  position: fixed;
  z-index: 1;
  background: #000;
  pointer-events: none;
}
.dev .slots {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
}
.dev .slot {
  overflow: hidden;
  resize: both;
  min-width: 320px;
  min-height: 180px;
  padding-bottom: 12px;
  border: 1px solid #2a3240;
  border-radius: 8px;
  background: #0d1015;
}
