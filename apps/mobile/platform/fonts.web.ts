import latinExtended from "@fontsource-variable/montserrat/files/montserrat-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2";

const subsets = [
  [latinExtended, "U+0100-02FF, U+1E00-1EFF"],
  [latin, "U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212"],
];

/** Asks for the letters that every screen has. The rest come when a page needs them, and nothing waits. */
export async function loadFonts(): Promise<void> {
  for (const [address, unicodeRange] of subsets) {
    document.fonts.add(
      new FontFace("Montserrat", `url("${address}")`, { weight: "100 900", display: "swap", unicodeRange }),
    );
  }
  // With no signal the system's font stands in.
  document.fonts.load("1em Montserrat", "a").catch(() => undefined);
}
