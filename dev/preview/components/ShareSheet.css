.share-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding-top: calc(var(--safe-area-top, 0px) + 16px);
  background: rgb(0 0 0 / 45%);
  pointer-events: auto;
}

.share-sheet {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-height: 0;
  padding: 20px 16px calc(var(--safe-area-bottom, 0px) + 16px);
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

.share-sheet h2 {
  font-size: 16px;
  overflow-wrap: anywhere;
}

/* At half scale, the frame is about as wide as a printed page. */
.share-sheet iframe {
  flex: 0 1 1600px;
  width: 100%;
  min-height: 0;
  border: 0;
  border-radius: 16px;
  outline: 4px solid var(--control);
  background: #ffffff;
  zoom: 0.5;
}

.share-sheet .button {
  flex-basis: 0;
  padding: 15px;
  font-size: 16px;
}
