import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";

import type { FontFace } from "./typography";

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS: Record<FontFace["fontFamily"], number> = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  DMMono_500Medium,
};
