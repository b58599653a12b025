/** On a phone, gesture-handler itself cancels the press under a drag as the drag starts. */
export function cancelPress(): void {}
