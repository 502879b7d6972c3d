import * as v from 'valibot';

export const DEFAULT_PRESET_NAME = 'Default';
export const UNSAVED_NAME = 'Unsaved';
const MAX_NAME_LENGTH = 40;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Compares without case. Upper-casing first also matches "ß" with "SS" and "ς" with "σ". */
function isSameName(first: string, second: string): boolean {
  return first.toUpperCase().toLowerCase() === second.toUpperCase().toLowerCase();
}

export const PresetNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  // Zero-width characters survive trimming, and alone would make an invisible name.
  v.regex(/[^\s\u200B-\u200F\u2060]/, 'Type a name. It cannot be empty or only spaces.'),
  v.check(
    name => countCodePoints(name) <= MAX_NAME_LENGTH,
    ({ input }) =>
      `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${countCodePoints(input)}.`,
  ),
  v.check(
    name => !isSameName(name, DEFAULT_PRESET_NAME) && !isSameName(name, UNSAVED_NAME),
    ({ input }) => `“${input}” is reserved. Choose another name.`,
  ),
);

/** Returns the cleaned name, or a message for the user that says why it is refused. */
export function parsePresetName(
  text: string,
  takenNames: readonly string[],
): { name: string } | { error: string } {
  const result = v.safeParse(PresetNameSchema, text);
  if (!result.success) {
    return { error: result.issues[0].message };
  }
  const takenName = takenNames.find(name => isSameName(name, result.output));
  return takenName === undefined
    ? { name: result.output }
    : { error: `A preset named “${takenName}” already exists.` };
}
