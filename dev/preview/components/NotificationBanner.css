.banner-list {
  position: absolute;
  inset: var(--safe-area-top, 8px) 8px auto;
  display: grid;
  gap: 8px;
}

.banner {
  position: relative;
  display: grid;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 30px rgb(0 0 0 / 25%);
  pointer-events: auto;
}

/* With the app alone, a banner hides as it does on a phone. Its notification stays displayed. */
@media (width < 900px) {
  .banner {
    animation: hide-banner 0s 8s forwards;
  }
}

@keyframes hide-banner {
  to {
    visibility: hidden;
  }
}

.banner-content {
  display: grid;
  gap: 2px;
  padding: 0 24px 0 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.banner-content strong {
  font-size: 16px;
}

.banner .banner-dismiss {
  position: absolute;
  inset: 10px 10px auto auto;
  display: flex;
  padding: 6px;
}
