// Producers write "UN 1263", "UN1263", "ONU n° 1263", "Code ONU : 1263", or start with the number.
// "un 1000 L" is French for a container of that volume.
const UN_NUMBER =
  /(?:^\s*|\b(?:UN|ONU)[\s:.-]*(?:n[°ºo]\.?\s*)?)(\d{4})\b(?!\s*(?:kg|l|litres?)\b)/i;

/** Returns the four digits of the UN number in a free-text ADR mention. */
export function extractUnNumber(adrMention: string | null): string | null {
  return adrMention?.match(UN_NUMBER)?.[1] ?? null;
}
