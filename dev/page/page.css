:root {
  color-scheme: light dark;
  --desk: #e4e9e4;
  --background: #f3f5f2;
  --surface: #fff;
  --line: #cdd5d0;
  --text: #131c18;
  --muted: #4f5c56;
  --accent: #0c6650;
  --danger: #b3261e;
  --on-accent: #fff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --desk: #1c2421;
    --background: #0c110f;
    --surface: #252f2b;
    --line: #3d4a44;
    --text: #edf2ef;
    --muted: #a9b6b0;
    --accent: #5fd3ae;
    --danger: #ffb4ab;
    --on-accent: #0c110f;
  }
}

body {
  /* With no height, axe takes the text inside for clipped, and does not check its contrast. */
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--desk);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}

/* The phone's screen. It fills a narrow window, and stands beside the panel in a wide one. */
.screen {
  position: fixed;
  inset: 0;
  display: flex;
  box-sizing: border-box;
  width: auto;
  max-width: none;
  height: auto;
  max-height: none;
  margin: 0;
  overflow: clip;
  border: 0;
}

#root {
  background: var(--background);
}

.notice {
  margin: auto 32px;
  text-align: center;
}

.panel {
  display: none;
}

@media (min-width: 900px) {
  .screen,
  .panel {
    inset-block: max(20px, 50% - 422px);
  }

  .screen {
    inset-inline: calc(50% - 400px) auto;
    width: 390px;
    border-radius: 24px;
  }

  #root {
    box-shadow:
      0 0 0 9px #060908,
      0 0 0 10px #46524c,
      0 24px 64px #0005;
  }

  .panel {
    position: fixed;
    left: calc(50% + 52px);
    display: block;
    width: 340px;
    padding: 4px;
    overflow-y: auto;
  }
}
