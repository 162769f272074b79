@import '../fonts.css';

:root {
  --accent: light-dark(#b80f39, #ff8fa8);
  --card: light-dark(#ffffff, #17202a);
  --fill: light-dark(#eaeff4, #222d39);
  --text-secondary: light-dark(#5a6875, #9daab6);
  color-scheme: light dark;
  accent-color: var(--accent);
  background: var(--fill);
  font: 14px/20px IBMPlexSansArabic-Regular;
}

* {
  box-sizing: border-box;
  margin: 0;
}

main {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100vh;
}

h1,
h2,
strong,
output {
  font-family: IBMPlexSansArabic-Bold;
  font-weight: normal;
}
h1 {
  font-size: 20px;
}
h2,
small {
  color: var(--text-secondary);
  font-size: 12px;
}
h2 {
  padding: 4px 8px;
}
output {
  letter-spacing: 2px;
  user-select: all;
}

button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
select {
  max-width: 240px;
  padding: 2px 4px;
  border-radius: 6px;
  background: var(--fill);
}

aside {
  display: grid;
  gap: 12px;
  width: 400px;
  max-height: 100vh;
  padding-block: 16px;
  overflow-y: auto;
}
section {
  padding: 8px;
  border-radius: 16px;
  background: var(--card);
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 34px;
  padding-inline: 8px;
  border-radius: 8px;

  &:is(button):hover,
  &[aria-pressed='true'] {
    background: var(--fill);
  }
  &.action,
  &[aria-pressed='true'] {
    color: var(--accent);
  }
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: clip;
  border-radius: 32px;
  box-shadow: 0 0 0 8px #0b1015;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.banner {
  position: absolute;
  top: 16px;
  left: 12px;
  display: grid;
  width: calc(100% - 24px);
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 6px 24px #00000055;
}
