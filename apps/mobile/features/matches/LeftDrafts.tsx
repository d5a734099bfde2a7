import { useCanEdit, useOpenTeam, useTable } from "@ysr/client";
import { Button, Notice } from "@ysr/ui";
import { type Href, router, useIsFocused } from "expo-router";
import { type ReactNode, useReducer } from "react";
import { t } from "@/locales";
import { type About, keepDraft, readDraft } from "../common/drafts";
import { confirmDiscard } from "../common/useLeaveGuard";

const longestExcerpt = 120;

function formOf(name: string, { match, player }: About): Href | undefined {
  const [form, id] = name.split("/");
  if (player) return `/player/${player.id}/edit`;
  if (!match) return undefined;
  if (form === "video") return `/match/${match.id}?video=${id}`;
  if (form === "stats") return `/match/${match.id}/stats`;
  return form === "memo" ? `/match/${match.id}` : `/match/${match.id}/edit`;
}

/** Offers the first draft whose record someone has deleted, since no screen leads to its form any more. */
export function LeftDrafts(): ReactNode {
  const team = useOpenTeam();
  const { drafts, copy } = team;
  const canEdit = useCanEdit();
  const tables = [useTable("match"), useTable("player"), useTable("video"), useTable("venue")];
  // Drafts change on other screens, and announce nothing.
  const focused = useIsFocused();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const name = drafts.names().find((other) => {
    const [, id = "new"] = other.split("/");
    return id !== "new" && tables.every((table) => table.loaded && !table.get(id));
  });
  const draft = focused && name !== undefined && readDraft(drafts, name);
  if (!draft) return null;

  const { match, player } = draft.about;
  const form = formOf(name, draft.about);
  const typed = Object.values(draft.typed).filter((value) => typeof value === "string" && value !== "");

  function open(href: Href): void {
    if (match) copy.table("match").remember(match);
    if (player) copy.table("player").remember(player);
    router.push(href);
  }
  async function discard(draftName: string): Promise<void> {
    if (!(await confirmDiscard())) return;
    keepDraft(team, draftName);
    redraw();
  }
  const actions = (
    <>
      <Button variant="outline" compact backgroundColor="background" onPress={() => discard(name)}>
        {t("common.discard")}
      </Button>
      {form && canEdit && (
        <Button compact onPress={() => open(form)}>
          {t("matches.list.openDraft")}
        </Button>
      )}
    </>
  );
  return (
    <Notice tone="warning" title={t("matches.list.leftDraft")} actions={actions}>
      {match?.opponent ?? player?.name ?? typed.join(" · ").slice(0, longestExcerpt)}
    </Notice>
  );
}
