import { say } from '@/i18n';
import { SQUARE, turnsOf, type Shape } from '@/puzzles/rotation/shape';

function spokenRows(shape: Shape): string {
  const square = say({ key: 'rotation.square' });
  const gap = say({ key: 'rotation.gap' });
  return shape
    .map((row, index) => {
      const places = Array.from(row, (mark) => (mark === SQUARE ? square : gap)).join(', ');
      return say({ key: 'rotation.row', values: { number: index + 1, places } });
    })
    .join('. ');
}

export function cardLabel(shape: Shape, index: number): string {
  return say({ key: 'rotation.card', values: { number: index + 1, rows: spokenRows(shape) } });
}

/** The model, and then each of the turns that a hint shows. */
export function modelLabel(model: Shape, quarters: number): string {
  return turnsOf(model)
    .slice(0, quarters + 1)
    .map((turn, count) =>
      say({
        key: count === 0 ? 'rotation.model' : 'rotation.turned',
        values: { count, rows: spokenRows(turn) },
      }),
    )
    .join('. ');
}
