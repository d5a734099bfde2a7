import { searchText } from "../input/text";
import type { LiveTime } from "../live/clock";
import { type LogEdit, tapsCorrected } from "../live/corrections";
import { unloggedSlots } from "../live/goal-slots";
import type { Scorer, Side } from "../live/goals";
import type { LiveLog } from "../live/log";
import { pinOf, videoSpotOf } from "../live/on-video";
import type { Match } from "../records/match";
import type { Moment, MomentFields } from "../records/moment";
import type { Player } from "../records/player";
import type { Video } from "../records/video";

interface OnVideo {
  key: string;
  /** Empty for a goal that is only a number in the result. */
  taps: readonly Moment[];
  time: LiveTime | null;
}

export interface GoalScene extends OnVideo, Scorer {
  type: "goal";
  side: Side;
  place: number;
  extraTime: boolean;
}

/** Something to watch: a goal or a highlight. */
export type Scene =
  | GoalScene
  | (OnVideo & { type: "highlight"; playerId: string | null; note: string | null });

type Goal = Omit<GoalScene, "type" | "key">;

function unloggedGoals(side: Side, match: Match, log: LiveLog): Goal[] {
  const unknown = { taps: [], time: null, playerId: null, ownGoal: false };
  return unloggedSlots(side, log.goals, match).map(({ place, extraTime }) => ({
    ...unknown,
    side,
    place,
    extraTime,
  }));
}

/** Our goals, their goals, then the highlights. */
export function scenesOf(match: Match, log: LiveLog): Scene[] {
  const goals = (["for", "against"] as const).flatMap((side) =>
    [...log.goals.filter((goal) => goal.side === side), ...unloggedGoals(side, match, log)]
      .sort((a, b) => a.place - b.place)
      .map((goal): Scene => ({ ...goal, type: "goal", key: `${side} ${goal.place}` })),
  );
  const highlights = log.highlights.map(({ moment, time }): Scene => {
    const { id, playerId, note } = moment;
    return { type: "highlight", key: id, taps: [moment], time, playerId, note };
  });
  return [...goals, ...highlights];
}

export type Pin = Pick<MomentFields, "videoId" | "videoSeconds">;

/** Pins a scene, and can name its scorer. A goal that was only a number becomes a moment at its place in the result. */
export function pinning(scene: Scene, fields: Pin & { playerId?: string }): LogEdit {
  if (scene.type !== "goal" || scene.taps.length > 0) return tapsCorrected(scene.taps, fields);
  const { type, side, place, extraTime } = scene;
  return { add: [{ type, side, place, extraTime, ...fields }] };
}

const nearSeconds = 45;

/** The scene that a time in a video most likely means: the one pinned there, or else a goal that plays close by. */
export function sceneAt(scenes: readonly Scene[], video: Video, seconds: number): Scene | undefined {
  const distanceOf = ({ taps, time }: Scene): number =>
    Math.abs((videoSpotOf(taps, time, [video])?.seconds ?? Infinity) - seconds);
  return (
    scenes.find(({ taps }) => pinOf(taps, [video])?.seconds === seconds) ??
    scenes
      .filter((scene) => scene.type === "goal" && !pinOf(scene.taps, [video]))
      .filter((scene) => distanceOf(scene) <= nearSeconds)
      .sort((a, b) => distanceOf(a) - distanceOf(b))[0]
  );
}

/** The one player whose name, or a part of it, is in the text. Latin names count only as whole words. */
export function playerNamedIn(text: string, players: readonly Player[]): Player | undefined {
  const spaced = (words: string): string => searchText(words).replace(/[a-z]+/g, " $& ");
  const words = spaced(text);
  const hits = players.map(
    ({ name }) =>
      searchText(name)
        .split(" ")
        .filter((part) => !/^[a-z]?$/.test(part) && words.includes(spaced(part))).length,
  );
  const most = Math.max(1, ...hits);
  const named = players.filter((_, index) => hits[index] === most);
  return named.length === 1 ? named[0] : undefined;
}
