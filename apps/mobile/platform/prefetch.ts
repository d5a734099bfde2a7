import { router } from "expo-router";

/**
 * Never as a transition, which is the router's default. A tap would overtake that, and the router would then
 * carry out the tap again: the opened screen starts afresh, or the browser goes back twice.
 */
export function prefetch(href: string): void {
  router.prefetch(href, { inTransition: false });
}
