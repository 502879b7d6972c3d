#pragma once

namespace twolobe {

inline constexpr int kMinSampleRate = 8'000;
inline constexpr int kMaxSampleRate = 384'000;

constexpr bool isSupportedSampleRate(double sampleRate) {
  return sampleRate >= kMinSampleRate && sampleRate <= kMaxSampleRate;
}

}  // namespace twolobe
