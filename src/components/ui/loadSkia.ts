/** Skia is linked into the phone app, so there is nothing to load. */
export async function loadSkia(): Promise<void> {}
