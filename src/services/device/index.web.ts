/** A browser notices a new zone by itself, and its timers go on in a hidden tab. */
export function followDevice(): void {}
