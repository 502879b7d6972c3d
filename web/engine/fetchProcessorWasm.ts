import wasmUrl from '../../engine/wasm/processor.wasm?url';

/** A worklet cannot fetch, so the page loads the bytes and passes them in. */
export async function fetchProcessorWasm(): Promise<ArrayBuffer> {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`GET ${wasmUrl} returned status ${response.status}`);
  }
  return response.arrayBuffer();
}
