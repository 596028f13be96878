// A phone has the app installed already.
export function followReleases(): void {}
export function installForOffline(): void {}
