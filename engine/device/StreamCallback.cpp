#include "device/StreamCallback.h"

#include <algorithm>
#include <utility>

namespace twolobe {

StreamCallback::StreamCallback(const GrantedStream& stream, int inputChannelPair,
                               StreamSettings& settings)
    : settings_(settings),
      inputChannelCount_(static_cast<std::size_t>(stream.inputChannelCount)),
      outputChannelCount_(static_cast<std::size_t>(stream.outputChannelCount)),
      inputChannelA_(static_cast<std::size_t>(2 * inputChannelPair)),
      inputChannelB_(std::min(inputChannelA_ + 1, inputChannelCount_ - 1)),
      duplexBuffer_(stream.sampleRate, stream.inputBurstFrames),
      processor_(stream.sampleRate, getSelectedChannelCount()) {}

void StreamCallback::writeInput(const float* samples, std::size_t frameCount) {
  for (std::size_t index = 0; index < frameCount; ++index) {
    const float* frame = samples + index * inputChannelCount_;
    duplexBuffer_.writeFrame(frame[inputChannelA_], frame[inputChannelB_]);
  }
  hasNewInput_ |= frameCount > 0;
}

void StreamCallback::renderOutput(float* samples, std::size_t frameCount) {
  std::fill_n(samples, frameCount * outputChannelCount_, 0.0f);
  const OutputState outputState = settings_.outputState.load();
  if (outputState == OutputState::kStopped) return;

  applySettings(outputState);
  for (std::size_t offset = 0; offset < frameCount; offset += kMaxBlockFrames) {
    renderBlock(samples + offset * outputChannelCount_,
                std::min(kMaxBlockFrames, frameCount - offset));
  }
  // While the slot is full the processor keeps merging peaks, so a slow reader loses none.
  if (processor_.hasMeterFrame() && meterSlot_.isEmpty()) {
    meterSlot_.push(processor_.takeMeterFrame());
  }
  if (std::exchange(hasNewInput_, false)) hasProgressed_.store(true);
}

void StreamCallback::applySettings(OutputState outputState) {
  const ParameterValues& values = settings_.parameters.read();
  for (std::size_t address = 0; address < values.size(); ++address) {
    processor_.setParameter(address, values[address]);
  }
  processor_.setOutputMuted(outputState != OutputState::kAudible);
  processor_.setPairAnalysisEnabled(settings_.isPairAnalysisEnabled.load());
}

void StreamCallback::renderBlock(float* samples, std::size_t frameCount) {
  float* a = channelA_.data();
  float* b = channelB_.data();
  duplexBuffer_.readFrames(a, b, frameCount);
  processor_.process({a, b, a, b, frameCount});

  for (std::size_t index = 0; index < frameCount; ++index) {
    float* frame = samples + index * outputChannelCount_;
    if (outputChannelCount_ == 1) {
      frame[0] = 0.5f * (a[index] + b[index]);
    } else {
      frame[0] = a[index];
      frame[1] = b[index];
    }
  }
}

}  // namespace twolobe
