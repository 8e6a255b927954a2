/* Inverts the app's background, so the bars are visible in light and dark themes. */
.system-layer.system-bars {
  z-index: 2;
  color: #ffffff;
  mix-blend-mode: difference;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 7px;
  height: var(--safe-area-top);
  padding: 0 32px;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
  font: 15px Nunito-ExtraBold;
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
