const PORT = Number(process.env.PONDER_PORT ?? 8471);

const site = (folder, port) => ({ folder, port, url: `http://127.0.0.1:${port}` });

export const RELEASE = site('dist', PORT);
/** The same app with local billing, from dev/. */
export const DEVELOPMENT = site('.output/dev-web', PORT + 1);

export const SIZES = {
  phone: { width: 360, height: 640 },
  tallPhone: { width: 412, height: 915 },
  tablet: { width: 820, height: 1180 },
  sideways: { width: 1180, height: 820 },
};
