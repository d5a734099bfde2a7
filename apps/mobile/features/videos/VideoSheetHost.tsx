import { fieldsAfter, type OpenTeam, type TableView, useOpenTeam, useTable } from "@ysr/client";
import { router, useLocalSearchParams } from "expo-router";
import { createContext, type ReactNode, useState } from "react";
import { readDraft } from "../common/drafts";
import { type OpenedLink, VideoSheet } from "./VideoSheet";

interface OpenSheet {
  video?: OpenedLink | undefined;
}

/** Opens the sheet on a link, or on a new one. */
export const OpenVideoSheet = createContext<(sheet: OpenSheet) => void>(() => undefined);

/** A link that someone has deleted lives on in a refused edit to it, or in its draft. */
function findLink(
  { editor, drafts }: OpenTeam,
  videos: TableView<"video">,
  id: string,
): OpenedLink | undefined {
  const refused = editor.refusedSaves("video", id).at(-1);
  return (
    videos.get(id) ??
    (refused ? { ...fieldsAfter(refused), id } : readDraft(drafts, `video/${id}`)?.about.video)
  );
}

/**
 * Holds the sheet outside the match's screen, so what is typed outlasts the match's deletion.
 * `?video=<id>` opens it on that link, or on a new one if there is no such link.
 */
export function VideoSheetHost({ matchId, children }: { matchId: string; children: ReactNode }): ReactNode {
  const team = useOpenTeam();
  const videos = useTable("video");
  const { video: wanted } = useLocalSearchParams<{ video?: string }>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [opened, setOpened] = useState<string>();
  if (wanted && wanted !== opened && videos.loaded) {
    setOpened(wanted);
    setSheet({ video: findLink(team, videos, wanted) });
  }
  function close(): void {
    setSheet(undefined);
    if (wanted) router.setParams({ video: undefined });
  }
  return (
    <OpenVideoSheet value={setSheet}>
      {children}
      {sheet && <VideoSheet matchId={matchId} video={sheet.video} onClose={close} />}
    </OpenVideoSheet>
  );
}
