import type { Video } from "../records/video";

/** Links that two people added at once share a `sortOrder`; the id puts them in one order on every device. */
export function inVideoOrder(videos: readonly Video[]): Video[] {
  return [...videos].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** The edits that move an ordered link one place: to that link alone, unless its new neighbours are tied. */
export function moveVideo(
  ordered: readonly Video[],
  index: number,
  step: -1 | 1,
): { from: Video; to: Video }[] {
  const moved = ordered[index];
  const passed = ordered[index + step];
  if (!moved || !passed) return [];
  const beyond = ordered[index + 2 * step]?.sortOrder ?? passed.sortOrder + 2 * step;
  const sortOrder = (passed.sortOrder + beyond) / 2;
  if (sortOrder !== passed.sortOrder && sortOrder !== beyond)
    return [{ from: moved, to: { ...moved, sortOrder } }];
  const swapped = Object.assign([...ordered], { [index]: passed, [index + step]: moved });
  return swapped.map((from, place) => ({ from, to: { ...from, sortOrder: place } }));
}
