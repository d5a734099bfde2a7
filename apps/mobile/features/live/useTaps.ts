import { useEditor, useOpenTeam, useRecordsUnder } from "@ysr/client";
import {
  type LiveLog,
  type Match,
  type Moment,
  type MomentFields,
  momentSchema,
  readLiveLog,
  tappedAt,
  timeOfTap,
} from "@ysr/rules";
import { useMemo, useRef, useState } from "react";
import { newId } from "@/platform/ids";
import { toastError } from "../common/errors";

export type Tap = Pick<MomentFields, "type"> & Partial<MomentFields>;

export interface Taps {
  log: LiveLog;
  /** This phone's latest, which Undo removes. It comes from the log, so it is still there after a restart. */
  last: Moment | undefined;
  /** Returns the new moment's id. */
  add: (tap: Tap) => string;
  amend: (id: string, changes: Partial<MomentFields>) => void;
  /** Returns a function that puts it back. */
  remove: (moment: Moment) => () => void;
}

/** A moment as it will be once it is on the disk; null for one that is being removed. */
interface Unwritten {
  id: string;
  moment: Moment | null;
}

function withUnwritten(stored: readonly Moment[], unwritten: readonly Unwritten[]): Moment[] {
  const byId = new Map<string, Moment | null>(stored.map((moment) => [moment.id, moment]));
  for (const { id, moment } of unwritten) byId.set(id, moment);
  return [...byId.values()].filter((moment) => moment !== null);
}

/** A match's moments. A tap shows before the disk has it, so the next one builds on it however soon it comes. */
export function useTaps(match: Match): Taps {
  const editor = useEditor();
  const { recorder } = useOpenTeam();
  const stored = useRecordsUnder("moment", match.id);
  const [unwritten, setUnwritten] = useState<readonly Unwritten[]>([]);
  const writing = useRef<Promise<unknown>>(Promise.resolve());
  const moments = useMemo(() => withUnwritten(stored, unwritten), [stored, unwritten]);
  const log = useMemo(() => readLiveLog(match, moments), [match, moments]);
  const last = moments
    .filter(({ phone, at }) => phone === recorder.phone && at !== null)
    .sort((a, b) => tappedAt(a) - tappedAt(b))
    .at(-1);

  function write<Done>(change: Unwritten, save: () => Promise<Done>): Promise<Done> {
    setUnwritten((all) => [...all, change]);
    const done = writing.current.then(save);
    writing.current = done
      .catch(toastError)
      .finally(() => setUnwritten((all) => all.filter((other) => other !== change)));
    return done;
  }

  return {
    log,
    last,
    add(tap) {
      const at = new Date(timeOfTap(moments, recorder.now())).toISOString();
      const to = momentSchema.parse({ matchId: match.id, phone: recorder.phone, at, ...tap });
      const id = newId();
      const moment = { ...to, id, teamId: match.teamId, createdAt: at, updatedAt: "", updatedBy: null };
      void write({ id, moment }, () => editor.save({ kind: "moment", id, to }));
      return id;
    },
    amend(id, changes) {
      const from = moments.find((moment) => moment.id === id);
      if (!from) return;
      const to = { ...from, ...changes };
      void write({ id, moment: to }, () => editor.save({ kind: "moment", from, to }));
    },
    remove(moment) {
      const { id } = moment;
      const deletion = write({ id, moment: null }, () => editor.remove("moment", moment));
      return () => void write({ id, moment }, async () => editor.undo(await deletion));
    },
  };
}
