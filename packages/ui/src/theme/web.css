:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* A layer ranks below every style that Tamagui sets. */
@layer reset {
  button {
    margin: 0;
    padding: 0;
    border: 0 solid;
    background: none;
    font: inherit;
    text-align: start;
    cursor: pointer;
    touch-action: manipulation;
    user-select: none;
  }

  button:disabled {
    cursor: default;
  }

  svg {
    flex-shrink: 0;
  }
}

button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
  z-index: 1;
}

/* The frame round an input shows its focus. */
input,
textarea {
  outline: none;
}

.in-turn {
  content-visibility: auto;
  contain-intrinsic-height: auto 300px;
  /* Room for shadows and focus rings. */
  overflow-clip-margin: 8px;
}

.in-turn:empty {
  display: none;
}

.awaiting-turn {
  height: 300px;
}

/* Safari before 18 has no content-visibility, with which a covered screen is otherwise hidden. */
@supports not (content-visibility: hidden) {
  [data-covered] {
    visibility: hidden;
  }
}
