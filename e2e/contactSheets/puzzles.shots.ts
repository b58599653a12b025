import { DIFFICULTIES } from '@/puzzles/contract';
import { PUZZLE_TYPES } from '@/rules/worlds';

import { seasoned } from '../support/households';
import { fillIn, makeMistake, openFirstPageOf } from '../support/puzzles';
import { SIZES } from '../support/sites';
import { test } from '../support/test';
import { ContactSheet } from './ContactSheet';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const SEED = process.env.PONDER_SEED ?? 'sheet';
/** What a small phone leaves the app once its status and navigation bars are taken off. */
const SHORT_PHONE = { width: 360, height: 568 };

for (const type of PUZZLE_TYPES) {
  test(type, async ({ app, page, browser }) => {
    const phone = new ContactSheet(`${type}-phone`, 5, 360);
    const tablet = new ContactSheet(`${type}-tablet`, 3, 560);

    for (const level of DIFFICULTIES) {
      async function shoot(state) {
        await tablet.add(
          page,
          level % 3 === 1 ? SIZES.tablet : SIZES.sideways,
          `Level ${level}, ${state}`,
        );
        await phone.add(page, SIZES.phone, `Level ${level}, ${state}`);
      }

      await app.launch(await seasoned(level, { seed: SEED }));
      await openFirstPageOf(app, type);
      await app.find('puzzle-board').waitFor();
      await shoot('blank');
      await app.tap('puzzle-hint');
      await shoot('hint');
      await fillIn(app, { steps: 2 });
      await app.tap('puzzle-check');
      await makeMistake(app);
      await app.tap('puzzle-check');
      await shoot('mistake');
    }

    await app.tap('puzzle-hint', 'puzzle-hint');
    await phone.add(page, SIZES.phone, 'Worked step');
    await phone.add(page, SHORT_PHONE, 'Between system bars');
    await phone.add(page, SIZES.tallPhone, 'Tall phone');
    await app.tap('header-help');
    await phone.add(page, SIZES.phone, 'How to play');
    await app.tap('guide-ok', 'header-back');
    await phone.add(page, SIZES.phone, 'Workbook');
    await phone.save(browser);
    await tablet.save(browser);
  });
}
