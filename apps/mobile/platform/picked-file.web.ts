import type { DocumentPickerAsset } from "expo-document-picker";

export function formPartOf({ file }: DocumentPickerAsset): Blob {
  return file ?? new Blob();
}
