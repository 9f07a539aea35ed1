.overlay {
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  padding: 12px;
  background: #0008;
  color: inherit;
}

.overlay::backdrop {
  background: none;
}

.overlay[role='alertdialog'] {
  justify-content: center;
  padding: 28px;
}

.overlay .card {
  box-sizing: border-box;
  width: min(100%, 420px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.overlay h2 {
  margin: 0 0 8px;
  outline: none;
  font-size: 18px;
}

.overlay :is(textarea, input[type='date']) {
  box-sizing: border-box;
  width: 100%;
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  resize: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

.actions button {
  flex: 1 1 auto;
}

.downloads {
  margin: 0;
  padding: 0;
}

.downloads li {
  display: flex;
  align-items: center;
  gap: 12px;
  border-top: 1px solid var(--line);
}

.downloads a {
  flex: 1;
  padding: 12px 0;
  color: var(--accent);
  font-weight: 600;
}

.downloads span {
  color: var(--muted);
  white-space: nowrap;
}
