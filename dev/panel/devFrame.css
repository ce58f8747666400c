.dev-frame {
  display: flex;
  flex: 1;
  min-width: 0;
}
.dev-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  overflow: clip;
}
.dev-panel {
  display: none;
}

/* A phone keeps the layout of a covered screen. Under display: none, a virtualized list would measure its rows as
   0 px high, mount them all and lose its scroll position. */
.dev-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 800px) {
  .dev-frame {
    color-scheme: light dark;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#d1d5db, #333333);
  }
  .dev-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 52px);
    border: 10px solid #0b0b0b;
    border-radius: 36px;
    background: #111111;
  }
  .dev-panel {
    display: flex;
    flex-direction: column;
    gap: 14px;
    box-sizing: border-box;
    width: 320px;
    max-height: min(864px, 100vh - 32px);
    padding: 20px;
    overflow-y: auto;
    border-radius: 20px;
    background: Canvas;
    color: CanvasText;
    font:
      13px/1.4 Inter_500Medium,
      system-ui,
      sans-serif;
  }
}

.dev-panel h2,
.dev-panel h3,
.dev-panel p,
.dev-panel ul {
  margin: 0;
}
.dev-panel h3 {
  font-size: 11px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.dev-panel ul {
  padding-left: 16px;
  overflow-wrap: anywhere;
}
.dev-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.dev-panel section > :not(button) {
  width: 100%;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.dev-panel button,
.dev-panel select,
.dev-panel input {
  padding: 5px 8px;
  font: inherit;
}
