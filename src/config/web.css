/* A child's stray slide must not become the browser's Back or Reload. Phones ignore this file. */
html,
body {
  overscroll-behavior: none;
}
