/* A phone draws neither a focus outline nor a permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
