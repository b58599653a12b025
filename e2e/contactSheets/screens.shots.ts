import { TOURS } from '../screens/tours';
import { SIZES } from '../support/sites';
import { test } from '../support/test';
import { ContactSheet } from './ContactSheet';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const VIEWS = [
  ...Object.entries(SIZES).map(([view, size]) => ({ view, size, textSize: 16 })),
  { view: 'largeText', size: SIZES.phone, textSize: 21 },
];

for (const [name, tour] of Object.entries(TOURS)) {
  for (const { view, size, textSize } of VIEWS) {
    test(`tour-${name}-${view}`, async ({ app, page, context, browser }) => {
      const wide = size.width > size.height;
      const sheet = new ContactSheet(`tour-${name}-${view}`, wide ? 3 : 4, wide ? 520 : 360);
      const session = await context.newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await page.setViewportSize(size);
      await tour(app, async (testId, state = '') => {
        await app.find(testId).waitFor();
        await sheet.add(page, size, `${testId} ${state}`);
      });
      await sheet.save(browser);
    });
  }
}
