#include "dsp/Smoother.h"

#include <algorithm>

namespace twolobe {
namespace {

// With this resolution, 16 * 6N^3 fits an int64 for 10 ms at kMaxSampleRate.
constexpr float kFixedPointOne = 1 << 22;

// The weights of the knots at N, 2N and 3N frames after a change.
constexpr std::array<std::int64_t, 3> kKnotWeights{-3, 3, -1};

std::int32_t toFixedPoint(float value) { return static_cast<std::int32_t>(value * kFixedPointOne); }

}  // namespace

void Smoother::reset(int sampleRate, int glideMilliseconds, float value) {
  stageFrames_ = static_cast<std::uint32_t>(sampleRate * glideMilliseconds / 3000);
  coefficientScale_ = 1 / (6.0 * stageFrames_ * stageFrames_ * stageFrames_ * kFixedPointOne);
  target_ = value;
  curve_ = {.c0 = value};
  readCounts_.fill(writeCount_);
}

void Smoother::setTarget(float target) {
  if (target == target_) return;
  if (!isGliding()) {
    const std::int64_t n = stageFrames_;
    coefficients_ = {toFixedPoint(target_) * (6 * n * n * n), 0, 0, 0};
    segmentStartTime_ = time_;
  }
  const std::int32_t delta = toFixedPoint(target) - toFixedPoint(target_);
  target_ = target;
  changes_[writeCount_++ % kChangeCapacity] = {time_, delta};
  startSegment(delta);
}

void Smoother::passKnots() {
  std::int64_t cubicTermChange = 0;
  for (std::size_t stage = 0; stage < readCounts_.size(); ++stage) {
    if (readCounts_[stage] != writeCount_ && getKnotTime(stage) == time_) {
      const TargetChange& change = changes_[readCounts_[stage]++ % kChangeCapacity];
      cubicTermChange += kKnotWeights[stage] * change.delta;
    }
  }
  if (isGliding()) {
    startSegment(cubicTermChange);
  } else {
    curve_ = {.c0 = target_};
  }
}

void Smoother::startSegment(std::int64_t cubicTermChange) {
  // Moves the origin of the polynomial to the current frame.
  auto& [c0, c1, c2, c3] = coefficients_;
  const std::int64_t t = time_ - segmentStartTime_;
  c0 += t * (c1 + t * (c2 + t * c3));
  c1 += t * (2 * c2 + 3 * t * c3);
  c2 += 3 * t * c3;
  c3 += cubicTermChange;
  segmentStartTime_ = time_;

  const auto toFloat = [this](std::int64_t coefficient) {
    return static_cast<float>(static_cast<double>(coefficient) * coefficientScale_);
  };
  curve_ = {toFloat(c0), toFloat(c1), toFloat(c2), toFloat(c3)};

  std::uint32_t framesUntilKnot = UINT32_MAX;
  for (std::size_t stage = 0; stage < readCounts_.size(); ++stage) {
    if (readCounts_[stage] != writeCount_) {
      framesUntilKnot = std::min(framesUntilKnot, getKnotTime(stage) - time_);
    }
  }
  nextKnotTime_ = time_ + framesUntilKnot;
}

std::uint32_t Smoother::getKnotTime(std::size_t stage) const {
  const TargetChange& change = changes_[readCounts_[stage] % kChangeCapacity];
  return change.time + static_cast<std::uint32_t>(stage + 1) * stageFrames_;
}

}  // namespace twolobe
