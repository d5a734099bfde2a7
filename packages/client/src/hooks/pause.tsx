import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from "react";

/** Holds back a screen's redraws while it is covered, or while the screen that it lies in is. */
class Pause {
  private paused = false;
  private readonly held = new Set<() => void>();

  constructor(private readonly outer?: Pause) {}

  whenShown(redraw: () => void): void {
    if (this.paused) this.held.add(redraw);
    else if (this.outer) this.outer.whenShown(redraw);
    else redraw();
  }

  set(paused: boolean): void {
    this.paused = paused;
    if (paused) return;
    for (const redraw of this.held) this.whenShown(redraw);
    this.held.clear();
  }
}

const PauseContext = createContext(new Pause());

export function usePause(): Pause {
  return use(PauseContext);
}

/** While `paused`, the children ignore changes to the team. They catch up before they are next painted. */
export function PauseWhile({ paused, children }: { paused: boolean; children: ReactNode }): ReactElement {
  const outer = usePause();
  const [pause] = useState(() => new Pause(outer));
  useLayoutEffect(() => pause.set(paused), [pause, paused]);
  return <PauseContext value={pause}>{children}</PauseContext>;
}
