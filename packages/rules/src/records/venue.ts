import * as z from "zod";
import * as field from "../input/fields";
import type { Stored } from "./stored";

export const venueSchema = z
  .object({
    name: field.name,
    address: field.address,
    lat: field.optionalDecimal(-90, 90, "latitudeRange"),
    lng: field.optionalDecimal(-180, 180, "longitudeRange"),
    placeId: field.optionalNote,
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) === (lng === null)) return;
    field.reportTo(context)("bothCoordinates", lat === null ? "lat" : "lng");
  });

export type VenueFields = z.output<typeof venueSchema>;
export interface Venue extends VenueFields, Stored {}
