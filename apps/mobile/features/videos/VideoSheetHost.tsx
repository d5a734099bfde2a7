import type { Video } from "@ysr/rules";
import { createContext, type ReactNode, useState } from "react";
import { VideoSheet } from "./VideoSheet";

/** Opens the sheet on a link, or on a new one. */
export const OpenVideoSheet = createContext<(sheet: { video?: Video }) => void>(() => undefined);

/** Holds the sheet outside the match's screen, so what is typed outlasts the match's deletion. */
export function VideoSheetHost({ matchId, children }: { matchId: string; children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<{ video?: Video }>();
  return (
    <OpenVideoSheet value={setSheet}>
      {children}
      {sheet && <VideoSheet matchId={matchId} video={sheet.video} onClose={() => setSheet(undefined)} />}
    </OpenVideoSheet>
  );
}
