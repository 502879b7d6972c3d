/** A message for the line under the toolbar, which fits about 100 characters on a small phone. */
export interface Notice {
  /** What is wrong, without a full stop: "Input is mono: no side signal". */
  title: string;
  /** What to try, as a sentence: "Check input 2." */
  advice: string;
  action?: { label: string; onPress: () => void };
}
