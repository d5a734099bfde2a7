import { Share } from "react-native";

export const canShareText = true;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
