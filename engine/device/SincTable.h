#pragma once

#include <array>
#include <vector>

namespace twolobe {

inline constexpr int kSincPhaseCount = 1024;
inline constexpr int kSincHalfWidth = 16;

// The taps for frames index - 15 to index + 16, which give the signal at index + phase / 1024.
using SincTaps = std::array<float, 2 * kSincHalfWidth>;

// Returns a Blackman-windowed sinc for each phase, flat to 20 kHz at 48 kHz. The first call
// allocates.
const std::vector<SincTaps>& getSincTable();

}  // namespace twolobe
