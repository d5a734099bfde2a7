// In ems of Montserrat's tabular figures. Digits and signs are all 0.7.
const ems: Partial<Record<string, number>> = { ".": 0.3, "%": 0.9, "—": 1 };

/** How wide a figure such as "+411" or "66.7%" is drawn, known before it is drawn. */
export function figureWidth(figure: string | number, fontSize: number): number {
  return Math.ceil(fontSize * Array.from(String(figure)).reduce((sum, sign) => sum + (ems[sign] ?? 0.7), 0));
}
