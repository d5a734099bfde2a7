/** Takes away the frame that public/index.html shows until the app can draw. */
export function hideSplash(): void {
  document.getElementById("splash")?.remove();
}
