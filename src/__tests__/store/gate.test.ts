import { seededRandom } from '@/lib/random';
import { DAY } from '@/lib/time';
import { gateQuestion } from '@/rules/gate';
import { answerGate, askGateQuestion, watchGateLock } from '@/store/gate';

import { createHousehold } from '../helpers/household';

let home;

const answerRight = () => home.dispatch(answerGate(home.state.gate.question.product));
const answerWrong = (times) => Array.from({ length: times }, () => home.dispatch(answerGate(1)));

async function reopen() {
  await home.restart();
  home.dispatch(askGateQuestion());
}

beforeEach(async () => {
  home = await createHousehold();
  home.dispatch(askGateQuestion());
});

it('asks each of the 27 products about equally, and never one twice running', () => {
  const random = seededRandom('gate');
  const asked = [gateQuestion(random, null)];
  while (asked.length < 27_000) asked.push(gateQuestion(random, asked.at(-1)));
  const counts = {};
  for (const { product } of asked) counts[product] = (counts[product] ?? 0) + 1;

  expect(Object.keys(counts)).toHaveLength(27);
  expect(Object.values(counts).filter((count) => Math.abs(count - 1000) > 120)).toEqual([]);
  expect(asked.filter(({ product }, index) => product === asked[index - 1]?.product)).toEqual([]);
  expect(asked.filter(({ left, right, product }) => left * right !== product)).toEqual([]);
  expect(new Set(asked.map(({ left }) => left))).toEqual(new Set([6, 7, 8, 9, 10, 11, 12]));
});

it('asks something new after a wrong answer, and forgets wrong answers after a right one', () => {
  const first = home.state.gate.question;
  answerWrong(1);
  expect(home.state.gate.question.product).not.toBe(first.product);
  answerWrong(1);
  expect(answerRight()).toBe(true);
  answerWrong(2);
  expect(answerRight()).toBe(true);
});

it('locks for 30 seconds after three wrong answers, across restarts', async () => {
  answerWrong(2);
  await reopen();
  answerWrong(1);
  home.clock.now += 29_999;
  await reopen();
  expect([home.state.gate.wait, answerRight()]).toEqual([1, false]);
  home.clock.now += 1;
  expect(answerRight()).toBe(true);
});

it('waits no more than 30 seconds when the clock is set back', () => {
  answerWrong(3);
  home.clock.now -= DAY;
  home.dispatch(watchGateLock());
  expect(home.state.gate.wait).toBe(30_000);
  home.clock.now += 30_000;
  expect(answerRight()).toBe(true);
});
