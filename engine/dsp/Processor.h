#pragma once

#include <cstddef>

#include "dsp/Kernels.h"
#include "dsp/LevelMeter.h"
#include "dsp/Parameters.h"
#include "dsp/Smoother.h"

namespace twolobe {

inline constexpr int kGlideMilliseconds = 10;
inline constexpr int kModeCrossfadeMilliseconds = 20;

enum class InputSource {
  // A plugin host's track. It is processed exactly as it comes.
  kHost,
  // A device. Systems deliver mono as two identical channels, so those count as a mono input.
  kDevice,
};

// The mid/side processor of every build. It is not thread-safe: once audio runs, every call must
// come from the audio thread. No call allocates, locks or blocks.
class Processor {
 public:
  // Callers refuse a rate that fails `isSupportedSampleRate`; here it is clamped.
  explicit Processor(int sampleRate, InputSource inputSource = InputSource::kHost);

  // Keeps the parameters and returns to the state before the first sample.
  void reset(int sampleRate);

  // Clamps `value`, and ignores a non-finite value or an unknown address. A change glides from the
  // next sample on, or applies at once if no sample has been processed yet.
  void setParameter(std::size_t address, float value) {
    if (address < kParameterCount && value != parameters_[address]) changeParameter(address, value);
  }

  // Declares that the caller passes one channel as both inputs. Decode takes it as M with S = 0.
  void setMonoInput(bool isMono);

  void process(const StereoBlock& block);

  bool hasMeterFrame() const { return meter_.hasFrame(); }
  MeterFrame takeMeterFrame();

  Mode getMode() const { return static_cast<Mode>(static_cast<int>(parameters_[kMode])); }

 private:
  void changeParameter(std::size_t address, float value);
  bool isEnabled(ParameterAddress address) const { return parameters_[address] != 0; }
  bool hasSingleMicrophone() const;
  SideSource getSideSource() const;
  float getStripGain(float linearGain, ParameterAddress mute, ParameterAddress invert) const;
  Controls<float> getControlTargets() const;
  void updateControls();
  // Mixes up to the next knot of any smoother and returns the frame count mixed.
  std::size_t mixGlidingSegment(StereoBlock block);
  void finishMeterPeriod();

  const Kernels kernels_ = selectKernels();
  const InputSource inputSource_;
  int sampleRate_;
  bool isMonoInput_ = false;
  bool hasStarted_ = false;
  bool areControlsStale_ = true;
  bool isGliding_ = false;
  MixMatrix matrix_{};
  ParameterValues parameters_ = getDefaultParameterValues();
  float midLinearGain_ = 1;
  float sideLinearGain_ = 1;
  LevelMeter meter_;
  Controls<Smoother> smoothers_;
};

}  // namespace twolobe
