import { download } from "./share-in-browser";

export async function shareWorkbook(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  download(new File([bytes], name, { type: "application/octet-stream" }));
}
