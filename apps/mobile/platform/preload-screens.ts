// A phone's bundle already holds every screen.

export function preloadOtherScreens(): void {}

export function useHasEveryScreen(): boolean {
  return true;
}
