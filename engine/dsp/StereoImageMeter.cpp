#include "dsp/StereoImageMeter.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace twolobe {
namespace {

// 256 points then span 16 ms: a full cycle of a low voice, drawn as a smooth curve.
constexpr int kScopePointsPerSecond = 16'000;

// A channel below -100 dBFS RMS is silent and has no correlation with the other.
constexpr double kSilenceEnergy = 1e-10;

double sumLanes(Float4 lanes) { return double{lanes[0]} + lanes[1] + lanes[2] + lanes[3]; }

}  // namespace

StereoImageMeter::StereoImageMeter(int sampleRate)
    : scopeStride_(static_cast<std::size_t>((sampleRate - 1) / kScopePointsPerSecond + 1)) {}

void StereoImageMeter::addSamples(const float* left, const float* right, std::size_t frameCount) {
  ProductSums sums = sums_;
  forEachVector<Float4>(frameCount, [&](std::size_t offset, std::size_t laneCount) TWOLOBE_INLINE {
    const Float4 leftLanes = sanitizeSamples(loadLanes<Float4>(left + offset, laneCount));
    const Float4 rightLanes = sanitizeSamples(loadLanes<Float4>(right + offset, laneCount));
    sums.leftLeft += leftLanes * leftLanes;
    sums.rightRight += rightLanes * rightLanes;
    sums.leftRight += leftLanes * rightLanes;
  });
  sums_ = sums;
  frameCount_ += frameCount;
  addScopePoints(left, right, frameCount);
}

void StereoImageMeter::addScopePoints(const float* left, const float* right,
                                      std::size_t frameCount) {
  std::size_t sampleCount = image_.scopeSampleCount;
  std::size_t index = framesUntilScopePoint_;
  for (; index < frameCount && sampleCount < image_.scopeSamples.size(); index += scopeStride_) {
    image_.scopeSamples[sampleCount++] = left[index];
    image_.scopeSamples[sampleCount++] = right[index];
  }
  image_.scopeSampleCount = sampleCount;
  framesUntilScopePoint_ = index - std::min(index, frameCount);
}

StereoImage StereoImageMeter::takeImage() {
  for (std::size_t offset = 0; offset < image_.scopeSamples.size(); offset += kLaneCount<Float4>) {
    float* samples = &image_.scopeSamples[offset];
    storeLanes(samples, sanitizeSamples(loadLanes<Float4>(samples)));
  }

  const ProductSums sums = std::exchange(sums_, {});
  const double leftEnergy = sumLanes(sums.leftLeft);
  const double rightEnergy = sumLanes(sums.rightRight);
  const double silenceEnergy = kSilenceEnergy * static_cast<double>(std::exchange(frameCount_, 0));
  StereoImage image = image_;
  if (std::min(leftEnergy, rightEnergy) > silenceEnergy) {
    const double correlation = sumLanes(sums.leftRight) / std::sqrt(leftEnergy * rightEnergy);
    image.correlation = static_cast<float>(std::clamp(correlation, -1.0, 1.0));
  }
  image_.scopeSampleCount = 0;
  return image;
}

}  // namespace twolobe
