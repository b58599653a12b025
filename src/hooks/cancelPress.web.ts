const FIRST_AND_ONCE = { capture: true, once: true };

function swallow(click: MouseEvent): void {
  // A click from a keyboard has no count, and is no part of the drag.
  if (click.detail > 0) click.stopPropagation();
}

function forget(): void {
  window.removeEventListener('click', swallow, FIRST_AND_ONCE);
}

/** A browser ends a mouse drag, or a short touch drag, by clicking on whatever it began on. */
export function cancelPress(): void {
  window.addEventListener('click', swallow, FIRST_AND_ONCE);
  window.addEventListener('pointerdown', forget, FIRST_AND_ONCE);
}
