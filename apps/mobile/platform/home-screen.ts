/** Whose steps to show for adding the web app to the home screen. Null when there is nothing to offer. */
export function homeScreenOffer(): "safari" | "android" | null {
  return null;
}

export function endHomeScreenOffer(): void {}
