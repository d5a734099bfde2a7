import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  fetchSignedPhotos,
  useAccount,
  useClient,
  useOpenTeam,
  useRecordsUnder,
  useWrites,
  type Write,
} from "@ysr/client";
import type { Photo, SignedPhoto } from "@ysr/rules";
import { useMemo } from "react";
import { downloadedUri, waitingUri } from "@/platform/photo-files";

// The server's addresses are good for at least 30 minutes.
const addressesFreshMs = 20 * 60_000;
const tryAgainMs = 10_000;

/** The photos of a match or a player in the order they were added, unsent ones last. */
export function usePhotos(parentId: string): Photo[] {
  const photos = useRecordsUnder("photo", parentId);
  return useMemo(
    () =>
      [...photos].sort(
        (a, b) => Number(!a.storagePath) - Number(!b.storagePath) || a.sortOrder - b.sortOrder,
      ),
    [photos],
  );
}

export function useUpload(photo: Photo): Write | undefined {
  return useWrites().find((write) => write.recordId === photo.id && write.file);
}

export interface PhotoPicture {
  uri: string | undefined;
  failed: boolean;
}

/** The picture as a file on this device. It is downloaded once, so it outlives its address and the signal. */
export function usePicture(photo: Photo, size: "url" | "thumbnailUrl"): PhotoPicture {
  const { api } = useAccount();
  const { serverUrl } = useClient().platform;
  const { downloads } = useOpenTeam();
  const queryClient = useQueryClient();
  const waitingName = useUpload(photo)?.file?.name;
  const isSigned = ({ id }: SignedPhoto): boolean => id === photo.id;

  async function address(): Promise<string> {
    const list = await queryClient.fetchQuery({
      queryKey: ["photoAddresses", photo.teamId, photo.matchId],
      queryFn: () => fetchSignedPhotos(api, photo),
      staleTime: ({ state }) => (state.data?.some(isSigned) ? addressesFreshMs : 0),
    });
    const signed = list.find(isSigned);
    if (!signed) throw new Error("The server did not list this photo");
    return serverUrl + signed[size];
  }

  const { data, isError } = useQuery({
    queryKey: ["picture", photo.teamId, photo.id, photo.storagePath, size],
    queryFn: () =>
      photo.storagePath
        ? downloads.keep(photo.id, size, (name) => downloadedUri(name, address))
        : waitingUri(waitingName ?? ""),
    enabled: Boolean(photo.storagePath || waitingName),
    placeholderData: keepPreviousData,
    retry: 1,
    refetchInterval: ({ state }) => state.status === "error" && tryAgainMs,
  });
  return { uri: data, failed: isError };
}
