:root {
  --canvas: #e6ece8;
  --surface: #ffffff;
  --control: #eef3f0;
  --text: #111827;
  --muted-text: #525b66;
  --action: #047857;
  --on-action: #ffffff;
  --bezel: #171c1a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #1b211e;
    --surface: #2a322e;
    --control: #3a443f;
    --text: #f9fafb;
    --muted-text: #b9c3be;
    --action: #34d399;
    --on-action: #06281c;
    --bezel: #454f4a;
  }
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--canvas);
}

#root {
  display: flex;
}

#simulator {
  color: var(--text);
  font: 14px/1.35 Nunito-SemiBold;
}

#simulator :is(h1, h2, strong) {
  margin: 0;
  font-family: Nunito-ExtraBold;
  font-weight: normal;
}

/* The layers of the phone's screen. react-native-web appends each Modal to the body. */
#root,
body > div:has([aria-modal]),
.system-layer {
  position: fixed;
  inset: var(--screen-inset, 0);
  border-radius: var(--screen-radius, 0);
  /* Makes the layer the containing block of its fixed descendants, and clips them. */
  contain: strict;
}

.system-layer {
  z-index: 1;
  pointer-events: none;
}

.button {
  padding: 9px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: inherit;
  font: 14px/18px Nunito-Bold;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button.primary {
  background: var(--action);
  color: var(--on-action);
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
.button:disabled {
  opacity: 0.55;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button-row > * {
  flex: 1 1 auto;
}

.caption {
  color: var(--muted-text);
  font-size: 13px;
}

@media (width >= 900px) {
  :root {
    --screen-top: max(22px, 50vh - 422px);
    --screen-inset: var(--screen-top) calc(50vw + 10px) var(--screen-top) calc(50vw - 400px);
    --screen-radius: 48px;
    --safe-area-top: 47px;
    --safe-area-bottom: 34px;
  }

  #root {
    background: var(--surface);
    box-shadow:
      0 0 0 10px var(--bezel),
      0 24px 60px rgb(0 0 0 / 30%);
  }

  /* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
  body > div[style*='safe-area-inset'] {
    padding: var(--safe-area-top) 0 var(--safe-area-bottom) !important;
  }
}

@media (width < 900px) {
  #simulator .wide-only {
    display: none;
  }
}

/* A covered screen keeps its layout on a phone. Under `display: none`, the diary list would measure
   every row as empty, mount them all and lose its scroll position. */
#root [aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1']) {
  display: flex !important;
  visibility: hidden;
}
