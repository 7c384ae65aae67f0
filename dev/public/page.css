:root {
  --page: light-dark(#ffffff, #000000);
  --card: light-dark(#ffffff, #2c2c2e);
  --fill: light-dark(#ececf0, #3a3a3c);
  --text: light-dark(#000000, #ffffff);
  --secondary-text: light-dark(#636366, #aeaeb2);
  --accent: light-dark(#0062cc, #409cff);
  --destructive: light-dark(#c9001a, #ff8a82);
  --regular: Inter_400Regular, system-ui, sans-serif;
  --semibold: Inter_600SemiBold, system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
}

#root:empty::after {
  content: 'Preparing the preview…';
  margin: auto;
  font: 15px var(--regular);
  color: var(--secondary-text);
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.alert {
  box-sizing: border-box;
  width: 300px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 32px;
  outline: 0;
  background: var(--card);
  color: var(--text);
  box-shadow: 0 16px 48px #00000040;
  overflow-wrap: anywhere;
}

.alert::backdrop {
  background: light-dark(#00000047, #00000099);
}

.alert h2 {
  margin: 0 8px 6px;
  font: 17px/22px var(--semibold);
}

.alert p {
  margin: 0 8px 20px;
  font: 15px/20px var(--regular);
  color: var(--secondary-text);
  white-space: pre-line;
}

.alert form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
}

.alert button {
  flex: 1;
  min-width: max-content;
  height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--fill);
  color: inherit;
  font: 17px var(--semibold);
  cursor: pointer;
}

.alert button:active {
  opacity: 0.6;
}

.alert button.destructive {
  color: var(--destructive);
}

/* The browser's picker opens at this input's position. */
.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}
