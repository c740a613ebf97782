/** The phone runs one bundle, so there is nothing more to load. */
export async function loadSharedChunk(): Promise<void> {}
