import { pictureName } from '@/content/pictures';
import { at, range } from '@/lib/lists';

import { cardPart, chooseCard, chosenCard } from '../choice';
import type { Answer, Step } from '../contract';
import { featurePart, traitOf } from '../figures';
import { gapOf, SIDE, slotPart } from './round';
import type { FigureRound, PatternRound, RepeatRound, Rule } from './round';
import { columnThrough, rightOption, rowThrough, ruleBrokenBy } from './solve';

type Reasoning = Pick<Step, 'nudge' | 'worked'>;

function aboutRepeat(round: RepeatRound, right: number, mistake: number | undefined): Reasoning {
  const { slots, options, period } = round;
  const names = slots.map((slot) => pictureName(slot ?? at(options, right)));
  const chant = names.slice(0, period).join(', ');
  const gap = gapOf(round);
  const inStepWithGap = range(slots.length).filter((slot) => slot % period === gap % period);
  return {
    nudge: {
      message:
        mistake === undefined
          ? { key: 'pattern_match.repeatNudge', values: { chant } }
          : {
              key: 'pattern_match.repeatMistake',
              values: { chant, chosen: pictureName(at(options, mistake)) },
            },
      focus: range(period).map(slotPart),
    },
    worked: {
      message: { key: 'pattern_match.repeatWorked', values: { chant, right: at(names, gap) } },
      focus: [...inStepWithGap.map(slotPart), cardPart(right)],
    },
  };
}

/** The filled slots that show a rule: where it takes two rows, a full one and then the gap's. */
function evidenceFor({ way }: Rule, round: FigureRound): number[] {
  const gap = gapOf(round);
  const filled = (slots: number[]): number[] => slots.filter((slot) => slot !== gap);
  if (round.shows === 'line') return filled(range(round.slots.length));
  if (way === 'columns') return filled(columnThrough(gap));
  const fullRow = way === 'rows' ? [] : rowThrough(gap < SIDE ? gap + SIDE : gap - SIDE);
  return [...fullRow, ...filled(rowThrough(gap))];
}

function aboutRules(round: FigureRound, right: number, mistake: number | undefined): Reasoning {
  const { slots, options } = round;
  const rules: Rule[] = round.rules;
  const missing = at(options, right);
  const chosen = mistake === undefined ? undefined : at(options, mistake);
  const rule = (chosen && ruleBrokenBy(chosen, round)) ?? at(rules, 0);
  const { feature, way } = rule;
  const evidence = evidenceFor(rule, round);
  const counted = round.shows === 'grid' ? evidence.slice(0, SIDE) : evidence;
  const counts = counted.map((slot) => slots[slot]?.count).join(', ');
  const reasons = rules.flatMap((each, index) => [
    [`way${index + 1}`, each.way] as const,
    [`trait${index + 1}`, traitOf(missing, each.feature)] as const,
  ]);
  return {
    nudge: {
      message: chosen
        ? { key: 'pattern_match.ruleMistake', values: { way, trait: traitOf(chosen, feature) } }
        : { key: `pattern_match.ruleNudge.${way}`, values: { feature, counts } },
      focus: [...evidence.map(slotPart), featurePart(feature)],
    },
    worked: {
      message: {
        key: rules.length === 2 ? 'pattern_match.twoRulesWorked' : 'pattern_match.threeRulesWorked',
        values: Object.fromEntries(reasons),
      },
      focus: [slotPart(gapOf(round)), cardPart(right)],
    },
  };
}

export function nextStep(round: PatternRound, answer: Answer): Step {
  const right = rightOption(round);
  const mistake = chosenCard(answer);
  const reasoning =
    round.shows === 'repeat'
      ? aboutRepeat(round, right, mistake)
      : aboutRules(round, right, mistake);
  return { id: 'gap', ...reasoning, move: chooseCard(right, answer) };
}
