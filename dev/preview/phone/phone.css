@import '../fonts.css';

body {
  margin: 0;
  overflow: hidden;
}
main {
  display: flex;
  height: 100vh;
}
* {
  scrollbar-width: none;
}
/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
