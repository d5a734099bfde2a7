import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { fontFaces } from "@ysr/ui";
import { loadAsync } from "expo-font";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFaces[400]]: Montserrat_400Regular,
    [fontFaces[500]]: Montserrat_500Medium,
    [fontFaces[600]]: Montserrat_600SemiBold,
    [fontFaces[700]]: Montserrat_700Bold,
  });
}
