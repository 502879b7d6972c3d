:root {
  color-scheme: dark;
  background: #0d1015;
  overscroll-behavior: none;
}

html,
body,
#root {
  height: 100%;
}

#root {
  display: flex;
}
