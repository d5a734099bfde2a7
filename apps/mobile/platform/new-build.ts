// A phone's app is updated by its store.

export function watchForNewBuilds(): void {}

export function openInNewBuild(_path: string): void {}

/** @public For an "Update" button. */
export async function takeNewBuild(): Promise<void> {}
