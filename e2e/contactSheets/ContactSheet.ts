const FOLDER = '.output/screenshots';

/** Gathers screenshots, and lays them out with their captions as one picture. */
export class ContactSheet {
  private figures = [];

  constructor(
    private name: string,
    private columns: number,
    private figureWidth: number,
  ) {}

  async add(page, size, caption: string) {
    await page.setViewportSize(size);
    // A board measures itself after a resize, which takes a few frames.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
    });
    const picture = (await page.screenshot()).toString('base64');
    this.figures.push(
      `<div>${caption}<img src="data:image/png;base64,${picture}" style="width: 100%"></div>`,
    );
  }

  async save(browser) {
    const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
    const grid = `display: grid; gap: 8px; grid: auto / repeat(${this.columns}, ${this.figureWidth}px)`;
    await page.setContent(
      `<body style="${grid}; width: max-content; font: 14px sans-serif">${this.figures.join('')}`,
    );
    await page.screenshot({ path: `${FOLDER}/${this.name}.png`, fullPage: true });
    await page.close();
  }
}
