#include "dsp/StandaloneProcessor.h"

#include <algorithm>

namespace twolobe {
namespace {

// `getGains(offset)` returns the gains of the vector at `offset`.
template <typename GetGains>
void clampAndScaleOutput(const StereoBlock block, GetGains getGains) {
  forEachVector<Float4>(
      block.frameCount, [&](std::size_t offset, std::size_t laneCount) TWOLOBE_INLINE {
        const Float4 gains = getGains(offset);
        const auto clampAndScale = [&](float* samples) TWOLOBE_INLINE {
          const auto lanes = loadLanes<Float4>(samples, laneCount);
          const Float4 clamped = min(max(lanes, broadcast<Float4>(-1)), broadcast<Float4>(1));
          storeLanes(samples, gains * clamped, laneCount);
        };
        clampAndScale(block.outputA + offset);
        clampAndScale(block.outputB + offset);
      });
}

}  // namespace

StandaloneProcessor::StandaloneProcessor(int sampleRate, int inputChannelCount)
    : sampleRate_(sampleRate),
      stereoImageMeter_(sampleRate),
      processor_(sampleRate, InputSource::kDevice) {
  processor_.setMonoInput(inputChannelCount == 1);
}

void StandaloneProcessor::setPairAnalysisEnabled(bool enabled) {
  if (!enabled) {
    pairAnalyzer_.reset();
  } else if (!pairAnalyzer_) {
    pairAnalyzer_.emplace(sampleRate_);
  }
}

void StandaloneProcessor::process(const StereoBlock& block) {
  if (block.frameCount == 0) return;

  // The inputs are read first because the outputs may overwrite them.
  const bool isInputLeftRight = processor_.getMode() == Mode::kEncode;
  if (pairAnalyzer_) pairAnalyzer_->addSamples(block.inputA, block.inputB, block.frameCount);
  if (isInputLeftRight) stereoImageMeter_.addSamples(block.inputA, block.inputB, block.frameCount);
  processor_.process(block);
  if (!isInputLeftRight) {
    stereoImageMeter_.addSamples(block.outputA, block.outputB, block.frameCount);
  }
  clampAndMuteOutput(block);
}

void StandaloneProcessor::clampAndMuteOutput(const StereoBlock& block) {
  const float targetGain = isOutputMuted_ ? 0 : 1;
  if (!hasStarted_) outputGain_.reset(sampleRate_, kGlideMilliseconds, targetGain);
  hasStarted_ = true;
  outputGain_.setTarget(targetGain);

  std::size_t offset = 0;
  while (offset < block.frameCount && outputGain_.isGliding()) {
    const std::size_t count = std::min(block.frameCount - offset, outputGain_.getFramesUntilKnot());
    clampAndScaleOutput(block.getSlice(offset, count),
                        [curve = outputGain_.getCurve()](std::size_t index) {
                          return curve.evaluate(getFrameIndices<Float4>(index));
                        });
    outputGain_.advance(count);
    offset += count;
  }
  clampAndScaleOutput(block.getSlice(offset, block.frameCount - offset),
                      [targetGain](std::size_t) { return broadcast<Float4>(targetGain); });
}

MeterFrame StandaloneProcessor::takeMeterFrame() {
  MeterFrame frame = processor_.takeMeterFrame();
  frame.stereoImage = stereoImageMeter_.takeImage();
  if (pairAnalyzer_) frame.pairStatistics = pairAnalyzer_->takeStatistics();
  return frame;
}

}  // namespace twolobe
