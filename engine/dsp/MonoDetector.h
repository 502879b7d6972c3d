#pragma once

#include <algorithm>

namespace twolobe {

inline constexpr int kMeterPeriodsPerSecond = 30;

// Detects a signal that stays 80 dB under the input for 1 s, and releases 0.5 s after that ends.
// Silence, an input at or below -60 dBFS, pauses the 1 s count without restarting it.
class MonoDetector {
 public:
  enum class SilencePolicy { kRelease, kHold };

  explicit MonoDetector(SilencePolicy silencePolicy) : silencePolicy_(silencePolicy) {}

  // Takes the linear peaks of one meter period.
  void addPeriod(float inputPeak, float testedPeak) {
    const bool isSilent = inputPeak <= kSilenceLevel;
    if (isSilent && silencePolicy_ == SilencePolicy::kHold) return;

    if (!isSilent && testedPeak < inputPeak * kMonoRatio) {
      monoPeriodCount_ = std::min(monoPeriodCount_ + 1, kAttackPeriods);
      if (isDetected() || monoPeriodCount_ == kAttackPeriods)
        periodsUntilRelease_ = kReleasePeriods;
      return;
    }
    if (!isSilent) monoPeriodCount_ = 0;
    periodsUntilRelease_ = std::max(periodsUntilRelease_ - 1, 0);
  }

  bool isDetected() const { return periodsUntilRelease_ > 0; }

 private:
  static constexpr float kSilenceLevel = 1e-3f;
  static constexpr float kMonoRatio = 1e-4f;
  static constexpr int kAttackPeriods = kMeterPeriodsPerSecond;
  static constexpr int kReleasePeriods = kMeterPeriodsPerSecond / 2;

  SilencePolicy silencePolicy_;
  int monoPeriodCount_ = 0;
  int periodsUntilRelease_ = 0;
};

}  // namespace twolobe
