/** Has another go at opening the database. */
export function startOver(open: () => unknown): void {
  open();
}
