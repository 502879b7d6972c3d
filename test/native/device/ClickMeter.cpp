#include "ClickMeter.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <cstdlib>
#include <iterator>
#include <sstream>

namespace {
constexpr std::size_t kBlockLength = 4096;
// This many sums fit in vector registers.
constexpr std::size_t kGroupLength = 64;
}  // namespace

ClickMeter::ClickMeter() {
  const char* text = std::getenv("CLICK_FILTER");
  if (!text) throw std::runtime_error("CLICK_FILTER is not set");
  std::istringstream stream(text);
  taps_.assign(std::istream_iterator<float>(stream), {});
  window_.resize(taps_.size() + kBlockLength);
}

void ClickMeter::addSample(float sample) {
  window_[sampleCount_++] = sample;
  if (sampleCount_ < window_.size()) return;

  for (std::size_t start = 0; start < kBlockLength; start += kGroupLength) {
    std::array<float, kGroupLength> sums{};
    for (std::size_t tap = 0; tap < taps_.size(); ++tap) {
#pragma unroll
      for (std::size_t index = 0; index < kGroupLength; ++index) {
        sums[index] += taps_[tap] * window_[start + tap + index];
      }
    }
    for (const float sum : sums) peak_ = std::max(peak_, std::abs(sum));
  }
  std::shift_left(window_.begin(), window_.end(), kBlockLength);
  sampleCount_ -= kBlockLength;
}

float ClickMeter::getPeakDb() const { return 20 * std::log10(peak_); }
