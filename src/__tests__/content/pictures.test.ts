import * as noto from '@/components/art/noto';
import { oncePerPicture, pictureSvg } from '@/components/art/pictureSvg';
import { KINDS } from '@/content/kinds';
import { PICTURE_IDS, PICTURED_WORDS, pictureName } from '@/content/pictures';

const words = PICTURED_WORDS.map(({ word }) => word);

const repeated = (items) => items.filter((item, index) => items.indexOf(item) !== index);

const captured = (id, pattern) => [...noto[id].body.matchAll(pattern)].map((match) => match[1]);

/** Whatever the pattern captures in any picture that is not allowed, with the picture's id. */
const offenders = (pattern, isAllowed) =>
  PICTURE_IDS.flatMap((id) =>
    captured(id, pattern)
      .filter((part) => !isAllowed(part, id))
      .map((part) => `${id}: ${part}`),
  );

describe('pictures', () => {
  it('have different snake_case ids', () => {
    expect(repeated(PICTURE_IDS)).toEqual([]);
    expect(PICTURE_IDS.filter((id) => !/^[a-z]+(_[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('have lower-case names with no article', () => {
    const names = PICTURE_IDS.map(pictureName);
    expect(names.filter((name) => !/^(?!an? |the )[a-z]+([ -][a-z]+)*$/.test(name))).toEqual([]);
    expect(['duck', 'ice_cream', 'pig_face'].map(pictureName)).toEqual([
      'duck',
      'ice cream',
      'pig',
    ]);
  });

  it('can be told apart by name, except an animal from its own face', () => {
    const names = PICTURE_IDS.filter((id) => !id.endsWith('_face')).map(pictureName);
    expect(repeated(names)).toEqual([]);
  });
});

describe('pictured words', () => {
  it('are at least 205 single words of 3 to 10 letters', () => {
    expect(words.length).toBeGreaterThanOrEqual(205);
    expect(words.filter((word) => !/^[a-z]{3,10}$/.test(word))).toEqual([]);
  });

  it.each([3, 4, 5, 6])('include at least 30 of %i letters', (length) => {
    expect(words.filter((word) => word.length === length).length).toBeGreaterThanOrEqual(30);
  });

  it('are the names of their pictures', () => {
    expect(PICTURED_WORDS.map(({ picture }) => pictureName(picture))).toEqual(words);
  });
});

describe('kinds', () => {
  it('share no id and no picture', () => {
    expect(repeated(KINDS.map(({ id }) => id))).toEqual([]);
    expect(repeated(KINDS.flatMap(({ pictures }) => pictures))).toEqual([]);
  });

  it.each(KINDS)('$id has at least five pictures and a closer kind', ({ family, pictures }) => {
    expect(pictures.length).toBeGreaterThanOrEqual(5);
    expect(KINDS.filter((kind) => kind.family === family).length).toBeGreaterThan(1);
  });
});

describe('art', () => {
  it('gives every id a drawing of its own, with none to spare', () => {
    expect(Object.keys(noto).sort()).toEqual([...PICTURE_IDS].sort());
    expect(new Set(PICTURE_IDS.map(pictureSvg)).size).toBe(PICTURE_IDS.length);
  });

  it('is square', () => {
    expect(PICTURE_IDS.filter((id) => !/viewBox="0 0 (\d+) \1"/.test(pictureSvg(id)))).toEqual([]);
  });

  it('stays under 15 KB a picture and 1.3 MB in all', () => {
    expect(PICTURE_IDS.filter((id) => noto[id].body.length >= 15_000)).toEqual([]);
    expect(PICTURE_IDS.map((id) => noto[id].body).join('').length).toBeLessThan(1_300_000);
  });

  it('is converted once for each picture, and only when asked for', () => {
    const convert = jest.fn((svg) => ({ svg }));
    const converted = oncePerPicture(convert);
    expect(converted('duck')).toBe(converted('duck'));
    expect(converted('cow')).toEqual({ svg: pictureSvg('cow') });
    expect(convert).toHaveBeenCalledTimes(2);
  });
});

// A browser draws all of SVG and so would hide these faults. Check react-native-svg's native
// source before allowing more: Android, for one, ignores a radial gradient's fx and fy.
describe('art on a phone', () => {
  it('uses only elements that it draws', () => {
    const drawn = /^(path|circle|ellipse|g|defs|use|clipPath|(linear|radial)Gradient|stop)$/;
    expect(offenders(/<(\w+)/g, (tag) => drawn.test(tag))).toEqual([]);
  });

  it('uses only attributes that it honours', () => {
    const honoured = [
      /^(d|r|[cr][xy]|[xy][12]|transform)$/,
      /^(fill|opacity|stroke(-(width|linecap|linejoin|miterlimit))?)$/,
      /^(gradient(Units|Transform)|offset|stop-(color|opacity))$/,
      /^(id|href|clip-path)$/,
    ];
    const isHonoured = (name) => honoured.some((pattern) => pattern.test(name));
    expect(offenders(/([\w:-]+)="/g, isHonoured)).toEqual([]);
  });

  it('has no gradient that borrows its stops from another', () => {
    expect(offenders(/<(\w+)[^>]* href=/g, (tag) => tag === 'use')).toEqual([]);
  });

  it('gives stop offsets as plain numbers', () => {
    expect(offenders(/ offset="([^"]*)"/g, (offset) => /^\d*\.?\d+$/.test(offset))).toEqual([]);
  });

  it('refers only to ids within the same picture', () => {
    const isDefined = (target, id) => captured(id, / id="([^"]+)"/g).includes(target);
    expect(offenders(/(?:url\(|href=")#?([^")]+)/g, isDefined)).toEqual([]);
  });
});
