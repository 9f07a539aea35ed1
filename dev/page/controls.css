:is(.panel, .overlay) button {
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

:is(.panel, .overlay) button:is(:active, :disabled) {
  opacity: 0.7;
}

:is(.panel, .overlay) :is(.primary, .danger) {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.overlay .danger {
  background: var(--danger);
}

:is(.panel, .overlay, .notice) p {
  margin: 4px 0 12px;
  color: var(--muted);
  white-space: pre-line;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  border-bottom: 1px solid var(--line);
  cursor: pointer;
}

.switch input {
  width: 42px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: radial-gradient(circle, var(--surface) 9.5px, transparent 10.5px) left / 26px
    no-repeat var(--muted);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--accent);
  background-position: right;
}
