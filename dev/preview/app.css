@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > [style*='safe-area-inset'] {
  padding: 44px 0 24px !important;

  @media (max-height: 700px) {
    padding: 24px 0 0 !important;
  }
}

/* A covered screen keeps its size, as on a phone. At size 0, its FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
