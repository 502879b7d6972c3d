import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * Returns true until `isExposed` has held for the length of a double tap. A risky button stays
 * disabled that long, so that the second tap on whatever covered it does not press it.
 */
export function useDoubleTapGuard(isExposed: boolean): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = isExposed ? setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsGuarded(true);
    };
  }, [isExposed]);
  return isGuarded;
}
