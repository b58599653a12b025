import type { PictureId } from '@/content/pictures';

import * as noto from './noto';

/** A picture as a whole SVG document. */
export function pictureSvg(id: PictureId): string {
  const { width, height, body } = noto[id];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** Converts each picture's SVG when it is first asked for, and keeps the result. */
export function oncePerPicture<Result>(
  convert: (svg: string) => Result,
): (id: PictureId) => Result {
  const results: Partial<Record<PictureId, Result>> = {};
  return (id) => (results[id] ??= convert(pictureSvg(id)));
}
