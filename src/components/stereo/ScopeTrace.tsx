import { type Ref, useImperativeHandle, useRef } from 'react';
import { Path } from 'react-native-svg';

export interface ScopeTraceHandle {
  /** Replaces the path without a render. */
  setPathData(pathData: string): void;
}

export function ScopeTrace({ ref }: { ref: Ref<ScopeTraceHandle> }) {
  const pathRef = useRef<Path>(null);
  useImperativeHandle(
    ref,
    () => ({ setPathData: d => pathRef.current?.setNativeProps({ d }) }),
    [],
  );
  return <Path ref={pathRef} d="M0 0" fill="none" />;
}
