import { type Ref, useImperativeHandle, useRef } from 'react';
import type { ScopeTraceHandle } from './ScopeTrace';

/** A DOM path, because react-native-svg's `setNativeProps` ignores `d` in a browser. */
export function ScopeTrace({ ref }: { ref: Ref<ScopeTraceHandle> }) {
  const pathRef = useRef<SVGPathElement>(null);
  useImperativeHandle(ref, () => ({ setPathData: d => pathRef.current?.setAttribute('d', d) }), []);
  return <path ref={pathRef} data-testid="scope-trace" fill="none" />;
}
