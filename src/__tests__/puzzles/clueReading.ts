import { pictureName } from '@/content/pictures';
import { toggleClue } from '@/puzzles/clues';

export function permutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item) =>
    permutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

/** The pictures that a sentence names, in the order that it names them. */
export function namedIn(words, pictures) {
  const names = pictures.map(pictureName);
  return words
    .toLowerCase()
    .match(/[a-z]+/g)
    .flatMap((word) => pictures[names.indexOf(word)] ?? []);
}

/** The numbers of the parts of one sort, such as the clues that a hint lights up. */
export function numbersOf(sort, parts) {
  return parts.filter((part) => part.startsWith(sort)).map((part) => Number(part.split('-')[1]));
}

export function oncePerRound(workOut) {
  const results = new WeakMap();
  return (round) => results.get(round) ?? results.set(round, workOut(round)).get(round);
}

/** Now and then, a tap on a clue. */
export function perhapsTickOff({ clues }, answer, random) {
  return random.int(1, 6) === 1 ? toggleClue(answer, random.int(0, clues.length - 1)) : undefined;
}
