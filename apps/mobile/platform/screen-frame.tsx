import type { ReactNode } from "react";

export const stackOptions = { headerShown: false };

/** A phone's navigator takes covered screens out of reach by itself. */
export function ScreenFrame({ children }: { covered: boolean; children: ReactNode }): ReactNode {
  return children;
}
