/** An installed app is on the device already; only the web build has work to do here. */
export function keepAppOffline(): void {}
