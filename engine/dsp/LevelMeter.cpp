#include "dsp/LevelMeter.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace twolobe {
namespace {

float reducePeaks(const LanePeaks& peaks) {
  const Float4 lanes = max(loadLanes<Float4>(&peaks.lanes[0]), loadLanes<Float4>(&peaks.lanes[4]));
  return std::max(std::max(lanes[0], lanes[1]), std::max(lanes[2], lanes[3]));
}

// The peak of gainA * a + gainB * b. At rest, mid and side are multiples of a, b, a + b or a - b.
float getSettledPeak(const KernelPeaks& peaks, float gainA, float gainB) {
  if (gainA == 0) return std::abs(gainB) * reducePeaks(peaks.inputB);
  if (gainB == 0) return std::abs(gainA) * reducePeaks(peaks.inputA);
  return std::abs(gainA) * reducePeaks(gainA == gainB ? peaks.inputSum : peaks.inputDifference);
}

MeterPeaks mergePeaks(const MeterPeaks& first, const MeterPeaks& second) {
  return {std::max(first.inputA, second.inputA),   std::max(first.inputB, second.inputB),
          std::max(first.outputA, second.outputA), std::max(first.outputB, second.outputB),
          std::max(first.mid, second.mid),         std::max(first.side, second.side)};
}

}  // namespace

LevelMeter::LevelMeter(int sampleRate)
    : periodFrames_(static_cast<std::size_t>(sampleRate / kMeterPeriodsPerSecond)),
      framesUntilPeriodEnd_(periodFrames_),
      periodSeconds_(static_cast<float>(periodFrames_) / static_cast<float>(sampleRate)) {}

void LevelMeter::collectSettledPeaks(const MixMatrix& matrix) {
  const auto& [fromA, fromB] = matrix;
  collectPeaks(settledPeaks_, getSettledPeak(settledPeaks_, fromA.mid, fromB.mid),
               getSettledPeak(settledPeaks_, fromA.side, fromB.side));
}

void LevelMeter::collectPeaks(KernelPeaks& peaks, float midPeak, float sidePeak) {
  periodPeaks_ = mergePeaks(
      periodPeaks_, {reducePeaks(peaks.inputA), reducePeaks(peaks.inputB),
                     reducePeaks(peaks.outputA), reducePeaks(peaks.outputB), midPeak, sidePeak});
  periodDifferencePeak_ = std::max(periodDifferencePeak_, reducePeaks(peaks.inputDifference));
  peaks = {};
}

void LevelMeter::finishPeriod(const MixMatrix& matrix, SideSource sideSource) {
  collectSettledPeaks(matrix);
  collectPeaks(glidingPeaks_, reducePeaks(glidingPeaks_.mid), reducePeaks(glidingPeaks_.side));
  const MeterPeaks peaks = std::exchange(periodPeaks_, {});
  const float differencePeak = std::exchange(periodDifferencePeak_, 0.0f);

  float sideSourcePeak = differencePeak;
  if (sideSource == SideSource::kInputA) sideSourcePeak = peaks.inputA;
  if (sideSource == SideSource::kInputB) sideSourcePeak = peaks.inputB;
  const float inputPeak = std::max(peaks.inputA, peaks.inputB);
  monoDetector_.addPeriod(inputPeak, sideSourcePeak);
  identicalInputsDetector_.addPeriod(inputPeak, differencePeak);

  finishedPeaks_ = mergePeaks(finishedPeaks_, peaks);
  finishedSeconds_ += periodSeconds_;
  framesUntilPeriodEnd_ = periodFrames_;
}

MeterFrame LevelMeter::takeFrame() {
  MeterFrame frame;
  frame.durationSeconds = std::exchange(finishedSeconds_, 0.0f);
  frame.peaks = std::exchange(finishedPeaks_, {});
  frame.monoDetected = monoDetector_.isDetected();
  return frame;
}

}  // namespace twolobe
