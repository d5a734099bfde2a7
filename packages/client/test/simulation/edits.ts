import { blankStat } from "@ysr/rules";
import { fixture } from "../support/device";

const starter = (offMin) => ({ start: "starter", onMin: null, end: "off", offMin, returns: [] });

/** Each takes a number that no other edit of the schedule has. */
const changes = {
  match: [
    (n) => ({ memo: `memo ${n}` }),
    (n) => ({ opponent: `Team ${n}` }),
    (n) => ({ goalsFor: n, goalsAgainst: n }),
  ],
  venue: [(n) => ({ name: `Ground ${n}` }), (n) => ({ address: `${n} Park Road` })],
  player: [(n) => ({ name: `Player ${n}` }), (n) => ({ number: n })],
  video: [(n) => ({ title: `Clip ${n}` }), (n) => ({ memo: `note ${n}` })],
  stat: [(n) => ({ goals: n }), (n) => ({ periods: [starter(n % 20), starter(Math.floor(n / 20))] })],
};

/** One random thing that a user might do on this device, or null when what it needs is not there. */
export function randomEdit(random, view, n) {
  // Sorted, because ids differ from run to run.
  const any = (kind) =>
    random.pick(
      view(kind)
        .all()
        .toSorted((a, b) => view.rank(a.id) - view.rank(b.id)),
    );
  const kind = random.pick(["match", "match", "match", "venue", "player", "video", "stat", "stat"]);
  const change = random.pick(changes[kind])(n);
  const match = any("match");

  if (kind === "stat") {
    const player = any("player");
    if (!match || !player) return null;
    const from = view("stat")
      .under(match.id)
      .find((row) => row.playerId === player.id);
    return { kind, from, to: { ...(from ?? blankStat(match, player.id)), ...change }, change };
  }

  const from = any(kind);
  if (from && random.chance(0.08)) return { kind, from, deletes: true };
  if (from && random.chance(0.85)) return { kind, from, to: { ...from, ...change }, change };
  const fresh = {
    match: { ...fixture, venueId: any("venue")?.id },
    venue: { name: "Ground" },
    player: { name: "Player", position: "MF" },
    video: match && { matchId: match.id, url: `https://vimeo.com/${n}`, sortOrder: n },
  }[kind];
  return fresh ? { kind, to: { ...fresh, ...change }, change } : null;
}
