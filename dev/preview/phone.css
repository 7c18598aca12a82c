@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

* {
  scrollbar-width: none;
  user-select: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
