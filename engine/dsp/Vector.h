// SIMD helpers on GCC and Clang vector extensions: one source for SSE2, AVX2, NEON and wasm.
// Lanes are consecutive samples and never interact, so results do not depend on the vector width.
#pragma once

#include <cstddef>
#include <cstdint>
#include <cstring>

// Inlining is required, not a hint: it compiles a helper with its caller's instruction set.
#define TWOLOBE_INLINE __attribute__((always_inline))

namespace twolobe {

using Float4 = float __attribute__((vector_size(16)));
using Float8 = float __attribute__((vector_size(32)));

template <typename Vector>
inline constexpr std::size_t kLaneCount = sizeof(Vector) / sizeof(float);

// The int32 vector with as many lanes as `Vector`.
template <typename Vector>
using IntVector = decltype(Vector{} < Vector{});

template <typename Vector>
TWOLOBE_INLINE inline Vector broadcast(float value) {
  return value - Vector{};
}

// Lanes from `count` up are zero.
template <typename Vector>
TWOLOBE_INLINE inline Vector loadLanes(const float* source,
                                       std::size_t count = kLaneCount<Vector>) {
  Vector lanes{};
  std::memcpy(&lanes, source, count * sizeof(float));
  return lanes;
}

template <typename Vector>
TWOLOBE_INLINE inline void storeLanes(float* destination, Vector lanes,
                                      std::size_t count = kLaneCount<Vector>) {
  std::memcpy(destination, &lanes, count * sizeof(float));
}

// Returns {first, first + 1, ...}.
template <typename Vector>
TWOLOBE_INLINE inline Vector getFrameIndices(std::size_t first) {
  static constexpr float kLaneIndices[]{0, 1, 2, 3, 4, 5, 6, 7};
  return loadLanes<Vector>(kLaneIndices) + static_cast<float>(static_cast<int>(first));
}

template <typename Vector>
TWOLOBE_INLINE inline Vector abs(Vector lanes) {
  return (Vector)((IntVector<Vector>)lanes & INT32_MAX);
}

template <typename Vector>
TWOLOBE_INLINE inline Vector max(Vector first, Vector second) {
  return first < second ? second : first;
}

template <typename Vector>
TWOLOBE_INLINE inline Vector min(Vector first, Vector second) {
  return second < first ? second : first;
}

// Zeroes NaN, infinities, samples above +120 dBFS and samples below -300 dBFS. The lower limit
// keeps later products out of the denormal range, where a CPU can be a hundred times slower.
template <typename Vector>
TWOLOBE_INLINE inline Vector sanitizeSamples(Vector samples) {
  const Vector magnitudes = abs(samples);
  return (Vector)((IntVector<Vector>)samples & (magnitudes <= 1e6f) & (magnitudes >= 1e-15f));
}

// Calls `body(offset, laneCount)` for each whole vector in `frameCount`, then for the remainder.
template <typename Vector, typename Body>
TWOLOBE_INLINE inline void forEachVector(std::size_t frameCount, Body body) {
  const std::size_t remainder = frameCount % kLaneCount<Vector>;
  const std::size_t wholeCount = frameCount - remainder;
  for (std::size_t offset = 0; offset < wholeCount; offset += kLaneCount<Vector>) {
    body(offset, kLaneCount<Vector>);
  }
  if (remainder > 0) [[unlikely]] {
    body(wholeCount, remainder);
  }
}

}  // namespace twolobe
