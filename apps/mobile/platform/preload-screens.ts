// A phone's bundle already holds every screen.

export function preloadFirstScreen(): void {}

export function preloadOtherScreens(): void {}
