import { MAX_TEXT_GROWTH } from '@/config/fonts';

const USUAL_SIZE = 16;

// React Native for the web ignores the reader's text size, so it is read and applied here.
const GROWTH = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export function textSize(points: number): number {
  return points * Math.min(GROWTH, MAX_TEXT_GROWTH);
}

export function textGrowth(): number {
  return GROWTH;
}
