#pragma once

#include <cstddef>

#include "dsp/Kernels.h"
#include "dsp/MeterFrame.h"
#include "dsp/MonoDetector.h"

namespace twolobe {

// The raw signal that becomes the side channel, which the mono rule tests.
enum class SideSource { kInputDifference, kInputA, kInputB };

// Collects the kernels' peaks into periods of 1/30 s, counted in frames, so that neither meter
// frames nor mono detection depend on the block size.
class LevelMeter {
 public:
  explicit LevelMeter(int sampleRate);

  KernelPeaks& getSettledPeaks() { return settledPeaks_; }
  KernelPeaks& getGlidingPeaks() { return glidingPeaks_; }

  // Must be called before the matrix that mixSettled uses changes.
  void collectSettledPeaks(const MixMatrix& matrix);

  std::size_t getFramesUntilPeriodEnd() const { return framesUntilPeriodEnd_; }
  // `frameCount` is at most `getFramesUntilPeriodEnd()`.
  void advance(std::size_t frameCount) { framesUntilPeriodEnd_ -= frameCount; }
  // Must be called when `getFramesUntilPeriodEnd()` reaches 0.
  void finishPeriod(const MixMatrix& matrix, SideSource sideSource);

  bool hasIdenticalInputs() const { return identicalInputsDetector_.isDetected(); }

  bool hasFrame() const { return finishedSeconds_ > 0; }
  // Returns the peaks of every period finished since the previous call.
  MeterFrame takeFrame();

 private:
  void collectPeaks(KernelPeaks& peaks, float midPeak, float sidePeak);

  KernelPeaks settledPeaks_;
  KernelPeaks glidingPeaks_;
  std::size_t periodFrames_;
  std::size_t framesUntilPeriodEnd_;
  float periodSeconds_;
  MeterPeaks periodPeaks_;
  float periodDifferencePeak_ = 0;
  MeterPeaks finishedPeaks_;
  float finishedSeconds_ = 0;
  MonoDetector monoDetector_{MonoDetector::SilencePolicy::kRelease};
  MonoDetector identicalInputsDetector_{MonoDetector::SilencePolicy::kHold};
};

}  // namespace twolobe
