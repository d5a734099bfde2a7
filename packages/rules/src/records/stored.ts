/** What the server adds to every record of a team. */
export interface Stored {
  id: string;
  teamId: string;
  createdAt: string;
  /** Rises strictly for each record. An edit carries the one it was based on. */
  updatedAt: string;
  /** Null once that account is deleted. */
  updatedBy: string | null;
}
