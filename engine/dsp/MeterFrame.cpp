#include "dsp/MeterFrame.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace twolobe {
namespace {

constexpr float kFloorDb = -120;
constexpr float kAbsent = std::numeric_limits<float>::quiet_NaN();

float toDecibels(float magnitude) { return std::max(kFloorDb, 20 * std::log10(magnitude)); }
float toNumber(bool flag) { return flag ? 1 : 0; }

}  // namespace

std::size_t encodeMeterFrame(const MeterFrame& frame, std::span<float, kMaxEncodedLength> values) {
  const MeterPeaks& peaks = frame.peaks;
  const StereoImage& image = frame.stereoImage;
  const auto pair = frame.pairStatistics.value_or(PairStatistics{kAbsent, kAbsent, kAbsent});
  const std::array<float, kEncodedHeaderLength> header{
      frame.durationSeconds,
      toDecibels(peaks.inputA),
      toDecibels(peaks.inputB),
      toDecibels(peaks.outputA),
      toDecibels(peaks.outputB),
      toDecibels(peaks.mid),
      toDecibels(peaks.side),
      toNumber(peaks.inputA >= frame.inputClipLevel),
      toNumber(peaks.inputB >= frame.inputClipLevel),
      toNumber(peaks.outputA >= 1),
      toNumber(peaks.outputB >= 1),
      toNumber(frame.monoDetected),
      toNumber(frame.identicalInputs),
      toNumber(peaks.inputA == 0 && peaks.inputB == 0),
      image.correlation.value_or(kAbsent),
      pair.energyA,
      pair.energyB,
      pair.crossProduct,
  };
  const auto scopeStart = std::copy(header.begin(), header.end(), values.begin());
  std::copy_n(image.scopeSamples.begin(), image.scopeSampleCount, scopeStart);
  return header.size() + image.scopeSampleCount;
}

}  // namespace twolobe
