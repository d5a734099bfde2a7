import type { VenueFields } from "@ysr/rules";

export type Place = Pick<VenueFields, "name" | "address" | "lat" | "lng">;

// Android reads the text between parentheses as the pin's label, so the text's own must be escaped.
function encode(text: string): string {
  return encodeURIComponent(text).replaceAll("(", "%28").replaceAll(")", "%29");
}

/** A pin where there are coordinates; otherwise a search for the address or, failing that, the name. */
export function mapLink({ name, address, lat, lng }: Place, os: string): string {
  const point = lat === null || lng === null ? undefined : `${lat},${lng}`;
  const search = encode(address || name);
  if (os === "ios")
    return `https://maps.apple.com/?${point ? `ll=${point}&q=${encode(name)}` : `q=${search}`}`;
  if (os === "android") return `geo:0,0?q=${point ? `${point}(${encode(name)})` : search}`;
  return `https://www.google.com/maps/search/?api=1&query=${point ? encode(point) : search}`;
}
