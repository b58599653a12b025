// The app has no back door, so journeys reach its database as a file in the browser's storage.

const SQLITE_MAGIC = 'SQLite format 3';

/** A page of the app's origin on which the app is not running. */
export const closeApp = (page) => page.goto('/metadata.json');

async function readFiles(page) {
  const files = await page.evaluate(async () => {
    const found = [];
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      for await (const entry of folder.values()) {
        const bytes = new Uint8Array(await (await entry.getFile()).arrayBuffer());
        let text = '';
        for (let at = 0; at < bytes.length; at += 8192) {
          text += String.fromCharCode.apply(null, bytes.subarray(at, at + 8192));
        }
        found.push({ folder: folder.name, name: entry.name, base64: btoa(text) });
      }
    }
    return found;
  });
  return files.map(({ base64, ...file }) => ({ ...file, bytes: Buffer.from(base64, 'base64') }));
}

const isDatabase = ({ bytes }) => bytes.includes('ponder-farm.db\0');

export async function readDatabaseFile(page) {
  const { bytes } = (await readFiles(page)).find(isDatabase);
  return bytes.subarray(bytes.indexOf(SQLITE_MAGIC));
}

let freshInstall;

/** Makes the storage of a fresh install, with these bytes in place of its empty database. */
export async function writeDatabaseFile(page, database) {
  if (!freshInstall) {
    await page.goto('/');
    await page.getByTestId('player-save').tap({ trial: true });
    await closeApp(page);
    freshInstall = await readFiles(page);
  }
  const files = freshInstall.map(({ bytes, ...file }) => {
    const parts = isDatabase({ bytes })
      ? [bytes.subarray(0, bytes.indexOf(SQLITE_MAGIC)), database]
      : [bytes];
    return { ...file, base64: Buffer.concat(parts).toString('base64') };
  });

  await closeApp(page);
  await page.evaluate(async (files) => {
    const root = await navigator.storage.getDirectory();
    // Files are named at random, so any that an earlier launch left would be a second database.
    for (const old of await Array.fromAsync(root.keys())) {
      await root.removeEntry(old, { recursive: true });
    }
    for (const { folder, name, base64 } of files) {
      const text = atob(base64);
      const bytes = new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
      const parent = await root.getDirectoryHandle(folder, { create: true });
      const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    }
  }, files);
}
