/** iOS reads this from app.json, and a browser's window is the user's own. */
export async function keepPhonesUpright(): Promise<void> {}
