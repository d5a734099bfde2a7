import { download } from "./share-in-browser";

export async function shareTextFile(name: string, text: string, mimeType: string): Promise<void> {
  download(new File([text], name, { type: mimeType }));
}
