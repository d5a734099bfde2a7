import type { ReactNode } from "react";

/** Apple's sign-in exists only on iOS, which has its own file. */
export function AppleSignIn(): ReactNode {
  return null;
}
