// Producers write "UN 1263", "UN1263", "ONU n° 1263" or "Code ONU : 1263".
const PREFIXED_UN_NUMBER = /\b(?:UN|ONU)[\s:.-]*(?:n[°ºo]\.?\s*)?(\d{4})\b/i;
const LEADING_UN_NUMBER = /^\s*(\d{4})\b(?!\s*(?:kg|l|litres?)\b)/i;

/** Returns the four digits of the UN number in a free-text ADR mention. */
export function extractUnNumber(adrMention: string | null): string | null {
  const match = adrMention?.match(PREFIXED_UN_NUMBER) ?? adrMention?.match(LEADING_UN_NUMBER);
  return match?.[1] ?? null;
}
