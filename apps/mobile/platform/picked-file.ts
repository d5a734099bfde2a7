import type { DocumentPickerAsset } from "expo-document-picker";

/** A picked file, ready to be added to a form. */
export function formPartOf({ uri, name, mimeType }: DocumentPickerAsset): Blob {
  // React Native's FormData takes a file as this description of it.
  const part: unknown = { uri, name, type: mimeType ?? "application/octet-stream" };
  return part as Blob;
}
