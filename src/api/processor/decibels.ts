import * as v from 'valibot';

export interface DecibelRange {
  minDb: number;
  maxDb: number;
}

/** Rounds to whole tenths of a dB, halves away from zero, and never to −0. */
export function toTenths(valueDb: number): number {
  return Math.sign(valueDb) * Math.round(Math.abs(valueDb) * 10) + 0;
}

export function roundDb(valueDb: number): number {
  return toTenths(valueDb) / 10;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Formats with an explicit sign and a typographic minus: "+3.5", "0.0", "−6.0". */
export function formatSigned(value: number, fractionDigits: number): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  if (Number(digits) === 0) {
    return digits;
  }
  return `${value < 0 ? '−' : '+'}${digits}`;
}

export function formatDb(valueDb: number): string {
  return `${formatSigned(roundDb(valueDb), 1)} dB`;
}

const TypedDecibelsSchema = v.pipe(
  v.string(),
  // NFKC turns the full-width digits and signs of East Asian keyboards into ASCII.
  v.normalize('NFKC'),
  v.trim(),
  v.transform(text =>
    text
      .replace(/^[-−‐–—]\s*/, '-')
      .replace(/^\+\s*/, '+')
      .replace(/\s*db$/i, '')
      .replace(',', '.'),
  ),
  v.regex(/^[+-]?(\d+\.?\d*|\.\d+)$/),
  v.transform(Number),
);

/** Reads a typed dB value, rounded and clamped to `range`. Returns null if it is not a number. */
export function parseDb(
  text: string,
  range: DecibelRange,
): { valueDb: number; wasClamped: boolean } | null {
  const result = v.safeParse(TypedDecibelsSchema, text);
  if (!result.success) {
    return null;
  }
  const typedDb = roundDb(result.output);
  const valueDb = clamp(typedDb, range.minDb, range.maxDb);
  return { valueDb, wasClamped: valueDb !== typedDb };
}
