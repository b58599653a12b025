import type { PictureId } from '@/content/pictures';

import * as noto from './noto';
import { ponderIcon } from './ponderIcon';

/** Any picture of the set, or the guide. */
export type DrawnId = PictureId | 'ponder';

/** A picture as a whole SVG document. */
export function pictureSvg(id: DrawnId): string {
  const { width, height, body } = id === 'ponder' ? ponderIcon : noto[id];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** Converts each picture's SVG when it is first asked for, and keeps the result. */
export function oncePerPicture<Result>(convert: (svg: string) => Result): (id: DrawnId) => Result {
  const results: Partial<Record<DrawnId, Result>> = {};
  return (id) => (results[id] ??= convert(pictureSvg(id)));
}
