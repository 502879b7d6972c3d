#pragma once

#include <array>
#include <cstddef>
#include <cstdint>

#include "dsp/Cubic.h"

namespace twolobe {

// Smooths a control with three moving averages in a row, each a third of the glide time. The
// result cannot overshoot, stays smooth when the target changes in mid-glide, and equals the
// target one glide time after the last change.
//
// The averages are not run sample by sample. With a stage of N frames, a change of the target by
// d at time 0 adds d * (t^3 - 3(t-N)^3 + 3(t-2N)^3 - (t-3N)^3) / 6N^3, each term from its own
// start, called a knot. Between knots the value is therefore one cubic, which the caller evaluates
// with SIMD. The coefficients are integers, so hours of automation accumulate no error, and knots
// depend on the changes alone, so the value does not depend on the block size.
class Smoother {
 public:
  // Jumps to `value`. `glideMilliseconds` is at most 20, and at most 10 for values beyond [-1, 1].
  void reset(int sampleRate, int glideMilliseconds, float value);

  // `target` is within [-16, 16]. At most one call per frame: call `advance` between two calls.
  void setTarget(float target);

  bool isGliding() const { return readCounts_.back() != writeCount_; }

  // The value from the current frame on, valid for `getFramesUntilKnot()` frames.
  const Cubic& getCurve() const { return curve_; }

  std::size_t getFramesUntilKnot() const { return isGliding() ? nextKnotTime_ - time_ : SIZE_MAX; }

  // `frameCount` is at most `getFramesUntilKnot()`.
  void advance(std::size_t frameCount) {
    if (!isGliding()) return;
    time_ += static_cast<std::uint32_t>(frameCount);
    curve_.elapsedFrames = static_cast<float>(time_ - segmentStartTime_);
    if (time_ == nextKnotTime_) passKnots();
  }

 private:
  struct TargetChange {
    std::uint32_t time;
    std::int32_t delta;
  };

  // Holds one change per frame for 20 ms at kMaxSampleRate.
  static constexpr std::uint32_t kChangeCapacity = 8192;

  void passKnots();
  void startSegment(std::int64_t cubicTermChange);
  std::uint32_t getKnotTime(std::size_t stage) const;

  Cubic curve_;
  float target_ = 0;
  std::uint32_t stageFrames_ = 1;
  double coefficientScale_ = 0;
  // Times are frame counts that wrap around; only their differences are used.
  std::uint32_t time_ = 0;
  std::uint32_t segmentStartTime_ = 0;
  std::uint32_t nextKnotTime_ = 0;
  std::array<std::int64_t, 4> coefficients_{};
  // A ring of the changes still in progress, read once by the knot at the end of each stage.
  std::uint32_t writeCount_ = 0;
  std::array<std::uint32_t, 3> readCounts_{};
  std::array<TargetChange, kChangeCapacity> changes_;
};

}  // namespace twolobe
