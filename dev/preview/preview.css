/* A phone draws no outline around a focused input. */
input,
textarea {
  outline: none;
}

/* A phone draws SVG text in the system font. */
svg text {
  font-family: Roboto, Helvetica, Arial, sans-serif;
}
