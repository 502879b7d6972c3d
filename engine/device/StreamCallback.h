#pragma once

#include <array>
#include <atomic>
#include <cstddef>
#include <optional>

#include "device/AudioPort.h"
#include "device/DuplexBuffer.h"
#include "device/SpscLatestValue.h"
#include "device/SpscSlot.h"
#include "dsp/StandaloneProcessor.h"

namespace twolobe {

enum class OutputState {
  // No stream, or a lost one. Output is zero from the next block on, without a fade.
  kStopped,
  // The stream fades out before it closes, and cannot be unmuted.
  kStopping,
  kMuted,
  kAudible,
};

// What DeviceEngine writes and the audio thread reads at each block.
struct StreamSettings {
  SpscLatestValue<ParameterValues> parameters{getDefaultParameterValues()};
  std::atomic<OutputState> outputState = OutputState::kStopped;
  std::atomic<bool> isPairAnalysisEnabled = false;
};

// The audio-thread side of one open stream: channel pair, duplex buffer and processor.
class StreamCallback final : public AudioCallback {
 public:
  // `stream` has at least the first channel of `inputChannelPair`.
  StreamCallback(const GrantedStream& stream, int inputChannelPair, StreamSettings& settings);

  void writeInput(const float* samples, std::size_t frameCount) override;
  void renderOutput(float* samples, std::size_t frameCount) override;

  // The remaining calls are for the control thread.
  int getSelectedChannelCount() const { return inputChannelA_ == inputChannelB_ ? 1 : 2; }
  std::optional<MeterFrame> takeMeterFrame() { return meterSlot_.pop(); }
  // Returns whether input has reached the output since the previous call.
  bool takeProgressFlag() { return hasProgressed_.exchange(false); }

 private:
  static constexpr std::size_t kMaxBlockFrames = 4096;

  void applySettings(OutputState outputState);
  void renderBlock(float* samples, std::size_t frameCount);

  StreamSettings& settings_;
  const std::size_t inputChannelCount_;
  const std::size_t outputChannelCount_;
  const std::size_t inputChannelA_;
  const std::size_t inputChannelB_;
  bool hasNewInput_ = false;
  std::atomic<bool> hasProgressed_ = false;
  SpscSlot<MeterFrame> meterSlot_;
  DuplexBuffer duplexBuffer_;
  std::array<float, kMaxBlockFrames> channelA_;
  std::array<float, kMaxBlockFrames> channelB_;
  StandaloneProcessor processor_;
};

}  // namespace twolobe
