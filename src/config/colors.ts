/** An ink and the tint that it sits on. Every ink reaches 4.5:1 on its tint and on white. */
export interface Tone {
  ink: string;
  tint: string;
}

export const tones = {
  main: { ink: '#2B7549', tint: '#E2F3E5' },
  schoolhouse: { ink: '#3B5FB0', tint: '#E6EDFB' },
  cornfield: { ink: '#856000', tint: '#FFF1C2' },
  garden: { ink: '#AA3A6D', tint: '#FCE4EE' },
  pond: { ink: '#186F80', tint: '#DBF3F6' },
  barn: { ink: '#AD402B', tint: '#FCE5DD' },
  hint: { ink: '#6B4BB8', tint: '#EFE9FC' },
  lookAgain: { ink: '#A85500', tint: '#FFEFD6' },
  quiet: { ink: '#6F5F55', tint: '#F5EDE1' },
} as const satisfies Record<string, Tone>;

export const colors = {
  text: '#3B2F2A',
  softText: tones.quiet.ink,
  page: '#FFF8EC',
  card: '#FFFFFF',
  onInk: '#FFFFFF',
  border: '#E6DACA',
  /** 3:1 on white, for an outline that a child has to find. */
  strongBorder: '#A08F7E',
  star: '#F6B21F',
  starEdge: '#DB9106',
  emptyStar: '#DCCFBC',
  grit: '#3F9E63',
  scrim: 'rgba(59, 47, 42, 0.5)',
  shadow: 'rgba(94, 70, 40, 0.14)',
} as const;
