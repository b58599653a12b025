/** The words of a data file, which lists them under their first letter with spaces between. */
export function wordsIn(file: Readonly<Record<string, string>>): string[] {
  return Object.values(file).flatMap((line) => line.split(' '));
}
