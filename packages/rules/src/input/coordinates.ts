import { plainText } from "./text";

const degrees = String.raw`([+−-]?\d{1,3}[.,]\d+)°?`;
const pair = new RegExp(String.raw`^[(@]?${degrees} ?([NS])?[\s,;、]+${degrees} ?([EW])?\)?$`, "i");

/** Both coordinates as a map app copies them: "35.65, 139.74" or "33.87° S, 151.21° E". Null for other text. */
export function readCoordinates(text: string): { lat: string; lng: string } | null {
  const [, lat, northSouth = "", lng, eastWest = ""] = pair.exec(plainText(text).trim()) ?? [];
  if (!lat || !lng) return null;
  const signed = (typed: string, side: string): string => (/[SW]/i.test(side) ? `-${typed}` : typed);
  return { lat: signed(lat, northSouth), lng: signed(lng, eastWest) };
}
