#!/usr/bin/env bash
# Rebuilds processor.wasm. The result is committed, so that running the app needs no C++ compiler.
set -euo pipefail
export LC_ALL=C # Fixes the order of the object files, and with it the bytes of the output.

engine_directory=$(cd "$(dirname "$0")/.." && pwd)
object_directory=$(mktemp -d)
trap 'rm -r "$object_directory"' EXIT
cd "$object_directory"

clang++-19 --target=wasm32-wasi -msimd128 -mbulk-memory -mnontrapping-fptoint \
  -std=c++20 -O3 -flto -ffp-contract=off -fno-exceptions -fno-rtti -fvisibility=hidden \
  -Wall -Wextra -Werror -I"$engine_directory" \
  -c "$engine_directory"/dsp/*.cpp "$engine_directory/wasm/exports.cpp"

# With an -O flag here, clang would also run wasm-opt where that is installed, and the bytes differ.
clang++-19 --target=wasm32-wasi -mexec-model=reactor -nostdlib++ \
  -Wl,--lto-O3,--export-dynamic,--strip-all ./*.o -o processor.wasm
install -m 644 processor.wasm "$engine_directory/wasm/"
