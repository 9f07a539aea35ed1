.panel h2 {
  margin: 0;
  font-size: 22px;
}

.panel h3 {
  margin: 24px 0 4px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel p {
  font-size: 14px;
}

.samples {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 8px;
}

.panel .samples button {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 0 0 4px;
  overflow: hidden;
  border-radius: 10px;
  font-size: 11px;
  font-weight: 500;
}

.panel .samples button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  box-shadow: 0 0 0 2px var(--accent);
  color: var(--on-accent);
}

.samples :is(img, b) {
  background: var(--background);
  color: var(--muted);
  font-size: 18px;
  line-height: 84px;
  width: 100%;
  height: 84px;
  object-fit: cover;
  object-position: top;
}
