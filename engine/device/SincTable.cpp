#include "device/SincTable.h"

#include <cmath>
#include <numbers>
#include <numeric>

namespace twolobe {
namespace {

SincTaps createTaps(double fraction) {
  SincTaps taps;
  for (std::size_t index = 0; index < taps.size(); ++index) {
    const double x =
        std::numbers::pi * (static_cast<double>(index) - (kSincHalfWidth - 1) - fraction);
    const double window =
        0.42 + 0.5 * std::cos(x / kSincHalfWidth) + 0.08 * std::cos(2 * x / kSincHalfWidth);
    taps[index] = static_cast<float>(x == 0 ? 1 : window * std::sin(x) / x);
  }
  const float dcGain = std::accumulate(taps.begin(), taps.end(), 0.0f);
  for (float& tap : taps) tap /= dcGain;
  return taps;
}

std::vector<SincTaps> createTable() {
  std::vector<SincTaps> table;
  for (int phase = 0; phase < kSincPhaseCount; ++phase) {
    table.push_back(createTaps(static_cast<double>(phase) / kSincPhaseCount));
  }
  return table;
}

}  // namespace

const std::vector<SincTaps>& getSincTable() {
  static const std::vector<SincTaps> table = createTable();
  return table;
}

}  // namespace twolobe
