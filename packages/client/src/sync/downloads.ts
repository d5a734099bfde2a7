import type { LocalCopy } from "../copy/local-copy";
import type { TableView } from "../copy/table";
import type { PhotoFiles } from "../platform";

const sizes = ["thumbnailUrl", "url"] as const;

/** A team's downloaded pictures. Each stays on the device only as long as its photo does. */
export class Downloads {
  private swept: TableView<"photo"> | undefined;
  private isWiped = false;

  constructor(
    private readonly teamId: string,
    private readonly copy: LocalCopy,
    private readonly files: PhotoFiles,
  ) {}

  /** `download` stores the picture under the name that it is given. */
  async keep<Result>(
    photoId: string,
    size: (typeof sizes)[number],
    download: (name: string) => Promise<Result>,
  ): Promise<Result> {
    const result = await download(`${this.teamId}_${photoId}_${size}.jpg`);
    // The photo may have gone while its picture was on the way.
    if (!this.isWanted(photoId)) await this.removeUnwanted();
    return result;
  }

  /** For a file that has left the queue. If it was uploaded, it stands in for the downloads and shows offline. */
  async takeOver(photoId: string, waitingName: string): Promise<void> {
    const copies = (this.isWanted(photoId) ? sizes : []).map((size) =>
      this.keep(photoId, size, (name) => this.files.copyToDownloads(waitingName, name)),
    );
    // A picture that could not be copied is downloaded when it is first shown.
    await Promise.allSettled(copies);
    await this.files.remove(waitingName);
  }

  /** Costs nothing unless the team's photos have changed. */
  sweep(): void {
    const photos = this.copy.table("photo").view();
    if (photos === this.swept || !photos.loaded || !this.copy.cursor?.complete) return;
    this.swept = photos;
    this.removeUnwanted().catch(() => (this.swept = undefined));
  }

  removeAll(): Promise<void> {
    this.isWiped = true;
    return this.removeUnwanted();
  }

  private isWanted(photoId: string): boolean {
    return !this.isWiped && this.copy.table("photo").view().get(photoId) !== undefined;
  }

  private removeUnwanted(): Promise<void> {
    return this.files.removeDownloads((name) => {
      const [teamId, photoId = ""] = name.split("_");
      return teamId === this.teamId && !this.isWanted(photoId);
    });
  }
}
