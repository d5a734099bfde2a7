import { useCanEdit } from "@ysr/client";
import type { ReactNode } from "react";

/** Wraps controls that write, which a viewer is not offered. */
export function IfCanEdit({ children }: { children: ReactNode }): ReactNode {
  return useCanEdit() ? children : null;
}
