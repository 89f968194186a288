/** A phone has the app's code already. */
export function keepAppForOffline(): void {}
