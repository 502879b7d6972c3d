#pragma once

#include <cstddef>
#include <cstdint>
#include <vector>

#include "device/SincTable.h"

namespace twolobe {

// Carries two channels from an input stream to an output stream whose clock may differ.
//
// It keeps one input burst in reserve after each read, because when two clocks slip past each
// other a read finds a whole burst more or less than usual. It restores that reserve by reading
// 1/1024 faster or slower (1.7 cents) through a sinc interpolator. At all other times, and always
// on one clock, samples pass unchanged. Only the constructor allocates; one thread makes all calls.
class DuplexBuffer {
 public:
  // An `inputBurstFrames` of 0 means one clock: nothing is held back.
  DuplexBuffer(int sampleRate, int inputBurstFrames);

  void writeFrame(float a, float b) { getFrame(writeIndex_++) = {a, b}; }
  // Gives silence, and consumes nothing, if fewer than `frameCount` frames are buffered.
  void readFrames(float* channelA, float* channelB, std::size_t frameCount);

 private:
  struct Frame {
    float a;
    float b;
  };

  static constexpr std::int64_t kCapacity = 1 << 15;

  Frame& getFrame(std::int64_t index) {
    return frames_[static_cast<std::size_t>(index & (kCapacity - 1))];
  }
  // The frames that remain buffered once the pending correction is complete.
  std::int64_t getProjectedReserve() const;
  bool prepareRead(std::int64_t frameCount);
  void extrapolateNewestFrames();
  Frame interpolateFrame();
  void updateCorrection(std::int64_t frameCount);

  const std::vector<SincTaps>& sincTable_ = getSincTable();
  const std::int64_t targetReserve_;
  const std::int64_t windowFrames_;
  std::vector<Frame> frames_;
  bool isPrimed_ = false;
  std::int64_t writeIndex_ = 0;
  // These two are in phases: 1/1024 of a frame. A positive correction reads faster.
  std::int64_t readPosition_ = 0;
  std::int64_t pendingCorrection_ = 0;
  std::int64_t framesInWindow_ = 0;
  std::int64_t minReserveInWindow_ = INT64_MAX;
};

}  // namespace twolobe
