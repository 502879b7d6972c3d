#pragma once

#include <cstddef>
#include <optional>

#include "dsp/PairAnalyzer.h"
#include "dsp/Processor.h"
#include "dsp/StereoImageMeter.h"

namespace twolobe {

// Processor plus what only the standalone app needs: output mute, a clamp to [-1, 1], the stereo
// image and the pair statistics. It starts muted. The threading rules are those of Processor.
class StandaloneProcessor {
 public:
  // With an `inputChannelCount` of 1, the caller passes that channel as both inputs.
  StandaloneProcessor(int sampleRate, int inputChannelCount);

  void setParameter(std::size_t address, float value) { processor_.setParameter(address, value); }
  void setOutputMuted(bool muted) { isOutputMuted_ = muted; }
  void setPairAnalysisEnabled(bool enabled);

  void process(const StereoBlock& block);

  bool hasMeterFrame() const { return processor_.hasMeterFrame(); }
  MeterFrame takeMeterFrame();

 private:
  void clampAndMuteOutput(const StereoBlock& block);

  const int sampleRate_;
  bool isOutputMuted_ = true;
  bool hasStarted_ = false;
  std::optional<PairAnalyzer> pairAnalyzer_;
  StereoImageMeter stereoImageMeter_;
  Processor processor_;
  Smoother outputGain_;
};

}  // namespace twolobe
