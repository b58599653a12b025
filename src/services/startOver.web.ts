/** SQLite's web worker does not recover from a failed start, so the page has to load again. */
export function startOver(): void {
  window.location.reload();
}
