const KEY = "home-screen-offered";

export function homeScreenOffer(): "safari" | "android" | null {
  if (localStorage.getItem(KEY) || matchMedia("(display-mode: standalone)").matches) return null;
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Mac.
  if (/iPhone/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1)) return "safari";
  return /Android/.test(userAgent) ? "android" : null;
}

export function endHomeScreenOffer(): void {
  localStorage.setItem(KEY, "true");
}
