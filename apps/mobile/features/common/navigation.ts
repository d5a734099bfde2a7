import { type Href, router } from "expo-router";

/** Goes back, or to `parent` when a link or a reload left nothing to go back to. */
export function goBack(parent: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Opens a screen with nothing behind it. */
export function startAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
