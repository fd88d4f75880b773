/* A phone draws no outline around a focused input. */
input,
textarea {
  outline: none;
}
