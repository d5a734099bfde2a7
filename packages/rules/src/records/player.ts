import * as z from "zod";
import * as field from "../input/fields";
import { say } from "../input/fields";
import { inputLimits } from "../input/limits";
import type { Stored } from "./stored";

export const positions = ["GK", "DF", "MF", "FW"] as const;

export const playerSchema = z.object({
  name: field.name,
  number: field.optionalInteger(0, inputLimits.shirtNumber, "countRange"),
  position: field.optionalChoice(positions),
  archived: z.boolean(say("invalid")).default(false),
});

export const clubHistorySchema = z
  .object({ playerId: field.id, club: field.name, fromDate: field.day, toDate: field.optionalDay })
  .refine(({ fromDate, toDate }) => toDate === null || fromDate <= toDate, {
    ...say("endBeforeStart"),
    path: ["toDate"],
  });

export const trainingCentreSchema = z.object({
  playerId: field.id,
  year: field.year,
  level: field.name,
  note: field.optionalNote,
});

export type Position = (typeof positions)[number];
export type PlayerFields = z.output<typeof playerSchema>;
export type ClubHistoryFields = z.output<typeof clubHistorySchema>;
export type TrainingCentreFields = z.output<typeof trainingCentreSchema>;

export interface Player extends PlayerFields, Stored {}
export interface ClubHistory extends ClubHistoryFields, Stored {}
export interface TrainingCentre extends TrainingCentreFields, Stored {}
