import type { en } from "./en";

/** Japanese has one plural form, so it needs no `_one` keys. */
export type Translated<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
    ? string
    : Translated<Texts[Key]>;
};

export type Translation<Section extends keyof typeof en> = Translated<(typeof en)[Section]>;
