#include "device/DuplexBuffer.h"

#include <algorithm>
#include <utility>

namespace twolobe {

DuplexBuffer::DuplexBuffer(int sampleRate, int inputBurstFrames)
    : targetReserve_(inputBurstFrames), windowFrames_(sampleRate / 2), frames_(kCapacity) {}

void DuplexBuffer::readFrames(float* channelA, float* channelB, std::size_t frameCount) {
  if (!prepareRead(static_cast<std::int64_t>(frameCount))) {
    std::fill_n(channelA, frameCount, 0.0f);
    std::fill_n(channelB, frameCount, 0.0f);
    return;
  }
  if (pendingCorrection_ != 0) extrapolateNewestFrames();

  for (std::size_t index = 0; index < frameCount; ++index) {
    // A correction is a whole number of frames, so it ends on phase 0.
    const std::int64_t step = std::clamp<std::int64_t>(pendingCorrection_, -1, 1);
    const Frame frame = step == 0 ? getFrame(readPosition_ / kSincPhaseCount) : interpolateFrame();
    channelA[index] = frame.a;
    channelB[index] = frame.b;
    readPosition_ += kSincPhaseCount + step;
    pendingCorrection_ -= step;
  }
  updateCorrection(static_cast<std::int64_t>(frameCount));
}

std::int64_t DuplexBuffer::getProjectedReserve() const {
  return writeIndex_ - (readPosition_ + pendingCorrection_) / kSincPhaseCount;
}

bool DuplexBuffer::prepareRead(std::int64_t frameCount) {
  // The first read, and one after the ring overflowed, skip the backlog.
  if (!isPrimed_ || getProjectedReserve() > kCapacity / 2) {
    const std::int64_t excess = getProjectedReserve() - frameCount - targetReserve_;
    if (excess < 0) return false;
    readPosition_ += excess * kSincPhaseCount;
    isPrimed_ = true;
  }
  const std::int64_t endPosition = readPosition_ + frameCount * kSincPhaseCount +
                                   std::clamp(pendingCorrection_, -frameCount, frameCount);
  return endPosition <= writeIndex_ * kSincPhaseCount;
}

// Just after a slip has used up the reserve, the interpolator looks past the newest frame. A point
// reflection about that frame continues the signal with the same value and slope.
void DuplexBuffer::extrapolateNewestFrames() {
  const std::int64_t newestIndex = writeIndex_ - 1;
  const Frame newest = getFrame(newestIndex);
  for (int distance = 1; distance <= kSincHalfWidth; ++distance) {
    const Frame earlier = getFrame(newestIndex - distance);
    getFrame(newestIndex + distance) = {2 * newest.a - earlier.a, 2 * newest.b - earlier.b};
  }
}

DuplexBuffer::Frame DuplexBuffer::interpolateFrame() {
  std::int64_t index = readPosition_ / kSincPhaseCount - (kSincHalfWidth - 1);
  Frame sum{0, 0};
  for (const float tap : sincTable_[static_cast<std::size_t>(readPosition_ % kSincPhaseCount)]) {
    const Frame frame = getFrame(index++);
    sum.a += tap * frame.a;
    sum.b += tap * frame.b;
  }
  return sum;
}

void DuplexBuffer::updateCorrection(std::int64_t frameCount) {
  // A shortfall is corrected at once.
  const std::int64_t shortfall = targetReserve_ - getProjectedReserve();
  if (shortfall > 0) pendingCorrection_ -= shortfall * kSincPhaseCount;

  // An excess is corrected only if it lasts a whole window: until then it may be jitter.
  minReserveInWindow_ = std::min(minReserveInWindow_, getProjectedReserve());
  framesInWindow_ += frameCount;
  if (framesInWindow_ < windowFrames_) return;
  framesInWindow_ = 0;
  const std::int64_t excess = std::exchange(minReserveInWindow_, INT64_MAX) - targetReserve_;
  if (excess > 2 * targetReserve_) {
    // Only a stall leaves this much, and the stall has already interrupted the sound.
    readPosition_ += excess * kSincPhaseCount;
  } else {
    pendingCorrection_ += excess * kSincPhaseCount;
  }
}

}  // namespace twolobe
