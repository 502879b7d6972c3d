#include "dsp/Processor.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/SampleRate.h"

namespace twolobe {
namespace {

int clampSampleRate(int sampleRate) {
  return std::clamp(sampleRate, kMinSampleRate, kMaxSampleRate);
}

// Computed in double and then rounded, so that different math libraries give the same float.
float toLinearGain(float gainDb) {
  return static_cast<float>(std::exp(gainDb * (std::numbers::ln10 / 20)));
}

float toWeight(bool enabled) { return enabled ? 1 : 0; }

}  // namespace

Processor::Processor(int sampleRate, InputSource inputSource)
    : inputSource_(inputSource), sampleRate_(clampSampleRate(sampleRate)), meter_(sampleRate_) {}

void Processor::reset(int sampleRate) {
  sampleRate_ = clampSampleRate(sampleRate);
  meter_ = LevelMeter(sampleRate_);
  hasStarted_ = false;
  areControlsStale_ = true;
}

void Processor::changeParameter(std::size_t address, float value) {
  if (!std::isfinite(value)) return;
  const ParameterInfo& info = kParameters[address];
  value = std::clamp(value, info.minValue, info.maxValue);
  if (info.kind != ParameterKind::kFloat) value = std::round(value);
  if (value == parameters_[address]) return;

  parameters_[address] = value;
  if (address == kMidGainDb) midLinearGain_ = toLinearGain(value);
  if (address == kSideGainDb) sideLinearGain_ = toLinearGain(value);
  areControlsStale_ = true;
}

void Processor::setMonoInput(bool isMono) {
  areControlsStale_ |= isMono != isMonoInput_;
  isMonoInput_ = isMono;
}

void Processor::process(const StereoBlock& block) {
  for (std::size_t offset = 0; offset < block.frameCount;) {
    if (areControlsStale_) updateControls();

    std::size_t count = std::min(block.frameCount - offset, meter_.getFramesUntilPeriodEnd());
    if (isGliding_) {
      count = mixGlidingSegment(block.getSlice(offset, count));
    } else {
      kernels_.mixSettled(block.getSlice(offset, count), matrix_, meter_.getSettledPeaks());
    }
    offset += count;

    meter_.advance(count);
    if (meter_.getFramesUntilPeriodEnd() == 0) finishMeterPeriod();
  }
}

MeterFrame Processor::takeMeterFrame() {
  // The largest value of a 16-bit converter, which never reaches 1.
  constexpr float kDeviceClipLevel = 32767.0f / 32768.0f;
  MeterFrame frame = meter_.takeFrame();
  if (inputSource_ == InputSource::kDevice) frame.inputClipLevel = kDeviceClipLevel;
  frame.identicalInputs = getMode() == Mode::kDecode && hasSingleMicrophone();
  return frame;
}

bool Processor::hasSingleMicrophone() const {
  return isMonoInput_ || (inputSource_ == InputSource::kDevice && meter_.hasIdenticalInputs());
}

SideSource Processor::getSideSource() const {
  if (getMode() != Mode::kDecode || isMonoInput_) return SideSource::kInputDifference;
  return isEnabled(kSwapLR) ? SideSource::kInputA : SideSource::kInputB;
}

float Processor::getStripGain(float linearGain, ParameterAddress mute,
                              ParameterAddress invert) const {
  if (isEnabled(mute)) return 0;
  return isEnabled(invert) ? -linearGain : linearGain;
}

Controls<float> Processor::getControlTargets() const {
  const Mode mode = getMode();
  Controls<float> targets;
  targets[kMidGain] = getStripGain(midLinearGain_, kMidMute, kMidInvert);
  targets[kSideGain] = getStripGain(sideLinearGain_, kSideMute, kSideInvert);
  targets[kSwapWeight] = parameters_[kSwapLR];
  targets[kBypassWeight] = parameters_[kBypass];
  targets[kEncodeWeight] = toWeight(mode == Mode::kEncode);
  targets[kDecodeWeight] = toWeight(mode == Mode::kDecode);
  targets[kDecodeSideWeight] = toWeight(mode == Mode::kDecode && !hasSingleMicrophone());
  return targets;
}

void Processor::updateControls() {
  if (!isGliding_) meter_.collectSettledPeaks(matrix_);
  const Controls<float> targets = getControlTargets();
  matrix_ = {applySignalPath(targets, 1.0f, 0.0f), applySignalPath(targets, 0.0f, 1.0f)};

  isGliding_ = false;
  for (std::size_t control = 0; control < kControlCount; ++control) {
    Smoother& smoother = smoothers_[control];
    if (hasStarted_) {
      smoother.setTarget(targets[control]);
    } else {
      const bool isModeWeight = control >= kEncodeWeight;
      smoother.reset(sampleRate_, isModeWeight ? kModeCrossfadeMilliseconds : kGlideMilliseconds,
                     targets[control]);
    }
    isGliding_ |= smoother.isGliding();
  }
  hasStarted_ = true;
  areControlsStale_ = false;
}

std::size_t Processor::mixGlidingSegment(StereoBlock block) {
  Controls<Cubic> curves;
  bool isWeightGliding = false;
  for (std::size_t control = 0; control < kControlCount; ++control) {
    const Smoother& smoother = smoothers_[control];
    curves[control] = smoother.getCurve();
    block.frameCount = std::min(block.frameCount, smoother.getFramesUntilKnot());
    isWeightGliding |= control >= kSwapWeight && smoother.isGliding();
  }

  const auto mix = isWeightGliding ? kernels_.mixGliding : kernels_.mixGlidingGains;
  mix(block, curves, meter_.getGlidingPeaks());

  isGliding_ = false;
  for (Smoother& smoother : smoothers_) {
    smoother.advance(block.frameCount);
    isGliding_ |= smoother.isGliding();
  }
  return block.frameCount;
}

void Processor::finishMeterPeriod() {
  const bool hadSingleMicrophone = hasSingleMicrophone();
  meter_.finishPeriod(matrix_, getSideSource());
  areControlsStale_ |= hasSingleMicrophone() != hadSingleMicrophone;
}

}  // namespace twolobe
