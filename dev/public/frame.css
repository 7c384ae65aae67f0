.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  padding: 28px;
  background: light-dark(#f2f2f7, #121214);
  color: var(--text);
  font: 15px/20px var(--regular);
}

.frame iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 9px light-dark(#1c1c1e, #3a3a3c),
    0 24px 64px #00000047;
}

.controls {
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
}

.controls h1 {
  margin: 0;
  font: 24px/30px var(--semibold);
}

.controls p {
  margin: 2px 0 0;
  color: var(--secondary-text);
}

.controls h2 {
  margin: 20px 16px 6px;
  font: 13px/18px var(--semibold);
  color: var(--secondary-text);
}

.controls .group {
  overflow: hidden;
  border-radius: 20px;
  background: var(--card);
}

.controls .row {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  background: none;
  font: inherit;
  outline-offset: -3px;
  cursor: pointer;
}

.controls .row + .row {
  border-top: 1px solid var(--fill);
}

.controls .row:hover {
  background: var(--fill);
}

.controls small {
  display: block;
  font-size: 12px;
  line-height: 16px;
  color: var(--secondary-text);
}

.controls button {
  color: var(--accent);
}

.controls button.destructive {
  color: var(--destructive);
}

.controls input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

/* For a wide window that is made narrow. Keep equal to WIDE_WINDOW_QUERY in index.tsx. */
@media (width < 820px) {
  .frame {
    padding: 0;
  }

  .frame iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  .controls {
    display: none;
  }
}
