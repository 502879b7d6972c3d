/** Returns the parsed value, or `text` itself if it is not JSON, so that callers can preserve it. */
export function parseStoredJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
