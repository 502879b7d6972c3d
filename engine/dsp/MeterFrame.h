// What the processors report about 30 times a second. src/api/meters/MeterFrame.ts describes the
// fields, and src/api/meters/decodeMeterFrame.ts reads the encoded form.
#pragma once

#include <array>
#include <cstddef>
#include <optional>
#include <span>

namespace twolobe {

inline constexpr std::size_t kMaxScopePoints = 256;

// Linear peak magnitudes.
struct MeterPeaks {
  float inputA = 0;
  float inputB = 0;
  float outputA = 0;
  float outputB = 0;
  float mid = 0;
  float side = 0;
};

struct PairStatistics {
  float energyA = 0;
  float energyB = 0;
  float crossProduct = 0;
};

struct StereoImage {
  std::optional<float> correlation;
  std::size_t scopeSampleCount = 0;
  // Left and right, interleaved.
  std::array<float, 2 * kMaxScopePoints> scopeSamples{};
};

struct MeterFrame {
  float durationSeconds = 0;
  MeterPeaks peaks;
  // The magnitude from which an input counts as clipped. Outputs clip at 1.
  float inputClipLevel = 1;
  bool monoDetected = false;
  bool identicalInputs = false;
  // These two are filled by StandaloneProcessor.
  StereoImage stereoImage;
  std::optional<PairStatistics> pairStatistics;
};

inline constexpr std::size_t kEncodedHeaderLength = 18;
inline constexpr std::size_t kMaxEncodedLength = kEncodedHeaderLength + 2 * kMaxScopePoints;

// Writes `frame` as plain numbers, for wasm and the TurboModule alike. Returns their count.
std::size_t encodeMeterFrame(const MeterFrame& frame, std::span<float, kMaxEncodedLength> values);

}  // namespace twolobe
