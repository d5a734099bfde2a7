import type { Photo, SignedPhoto } from "@ysr/rules";
import type { Api } from "../http/api";

/** The addresses of a match's photos or, with no match, of the team's face photos. */
export function fetchSignedPhotos(
  api: Api,
  { teamId, matchId }: Pick<Photo, "teamId" | "matchId">,
): Promise<SignedPhoto[]> {
  return api("GET", matchId ? `/matches/${matchId}/photos` : `/teams/${teamId}/face-photos`);
}
