@import './fonts.css';

/* The shell stands for the operating system, so it is neutral and shares no tokens with the app. */
:root {
  color-scheme: light dark;
  /* A horizontal drag would otherwise navigate back. */
  overscroll-behavior: none;
  --shell-surface: light-dark(#ffffff, #232326);
  --shell-fill: light-dark(#f1f1f3, #37373c);
  --shell-border: light-dark(#d8d8dd, #48484f);
  --shell-text: light-dark(#1b1b1f, #f4f4f6);
  --shell-secondary-text: light-dark(#5b5b66, #b4b4bd);
}

[hidden] {
  display: none !important;
}

/* A browser finds, selects and focuses transparent content, such as the screens under the Lock screen. */
[data-testid='protected-content'][aria-hidden='true'] {
  visibility: hidden;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
}

:where(#splash-screen, #developer-bar, .system-dialog) {
  color: var(--shell-text);
  background: var(--shell-surface);
  font:
    14px/20px Inter-Regular,
    sans-serif;

  & :is(button, input, select) {
    box-sizing: border-box;
    border: 0;
    border-radius: 8px;
    color: inherit;
    background: none;
    font: inherit;
  }

  & button {
    cursor: pointer;
  }

  & :is(p, small) {
    margin: 0;
    color: var(--shell-secondary-text);
  }
}

#splash-screen,
#privacy-overlay {
  position: fixed;
  inset: 0;
  /* Above react-native-web's modals. */
  z-index: 10000;
}

#splash-screen {
  display: grid;
  place-content: center;
  gap: 12px;
  padding: 24px;
  text-align: center;
  white-space: pre-line;

  & strong {
    font: 28px/36px Inter-Bold;
  }
}

#privacy-overlay {
  background: var(--shell-fill);
  pointer-events: none;
}

.system-dialog {
  width: 320px;
  padding: 20px;
  border: 1px solid var(--shell-border);
  border-radius: 16px;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  & :is(form, label) {
    display: grid;
    gap: 8px;
  }

  & h2 {
    margin: 0;
    font: 17px/24px Inter-SemiBold;
  }

  & :is(p, label) {
    padding-bottom: 8px;
  }

  & :is(button, input) {
    height: 44px;
    padding: 0 12px;
    background: var(--shell-fill);
    font-family: Inter-Medium;
    outline-offset: 2px;
  }

  & button:first-of-type {
    color: var(--shell-surface);
    background: var(--shell-text);
  }

  & button:active {
    opacity: 0.7;
  }
}

#developer-bar {
  display: flex;
  justify-content: space-between;
  padding: 0 4px 0 12px;
  color: var(--shell-secondary-text);
  box-shadow: inset 0 1px var(--shell-border);
  font-size: 11px;
  line-height: 24px;
  height: 24px;

  & > button {
    padding: 0 8px;

    &:hover {
      color: var(--shell-text);
    }
  }
}

#developer-menu {
  inset: auto 8px 30px auto;
  width: 280px;
  padding: 6px;
  border: 1px solid var(--shell-border);
  border-radius: 12px;
  color: var(--shell-text);
  background: var(--shell-surface);
  box-shadow: 0 8px 24px rgb(0 0 0 / 16%);
  font-size: 13px;

  & > :is(button, label) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    box-sizing: border-box;
    width: 100%;
    height: 36px;
    padding: 0 10px;
  }

  & select {
    width: 124px;
    padding: 5px 6px;
  }

  & :is(select, button:hover) {
    background: var(--shell-fill);
  }

  & hr {
    border: 0;
    border-top: 1px solid var(--shell-border);
  }
}
