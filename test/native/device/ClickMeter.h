#pragma once

#include <vector>

// The click measure of test/support/measurements.ts for a signal too long to hold in memory.
class ClickMeter {
 public:
  // Reads the filter's taps from the CLICK_FILTER environment variable.
  ClickMeter();

  void addSample(float sample);
  float getPeakDb() const;

 private:
  std::vector<float> taps_;
  std::vector<float> window_;
  std::size_t sampleCount_ = 0;
  float peak_ = 0;
};
