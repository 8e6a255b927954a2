.control-panel {
  position: fixed;
  inset: 12px auto 12px calc(50vw + 40px);
  display: grid;
  align-content: safe center;
  gap: 12px;
  width: 370px;
  overflow-y: auto;
}

.control-panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
}

.control-panel h2 {
  color: var(--action);
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.clock-row {
  display: grid;
  grid-template-columns: 1fr 140px;
  align-items: center;
  font-size: 16px;
}

.clock-row select {
  border-right: 10px solid transparent;
  text-overflow: ellipsis;
}

.checkbox-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px 6px;
}

.checkbox-grid label {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}

.checkbox-grid input {
  width: 17px;
  height: 17px;
  margin: 0;
  accent-color: var(--action);
}
