#pragma once

#include <array>
#include <cstddef>

#include "dsp/MeterFrame.h"

namespace twolobe {

// Measures the energies and the cross product of two inputs above 200 Hz, for the pair check.
// The high-pass, a fourth-order Butterworth, keeps wind and handling noise out of the verdict.
class PairAnalyzer {
 public:
  explicit PairAnalyzer(int sampleRate);

  void addSamples(const float* inputA, const float* inputB, std::size_t frameCount);
  // Returns the means of the samples added since the previous call.
  PairStatistics takeStatistics();

 private:
  class HighPassBiquad {
   public:
    HighPassBiquad(int sampleRate, double q);
    double filterSample(double input);

   private:
    double b0_;
    double a1_;
    double a2_;
    double state1_ = 0;
    double state2_ = 0;
  };

  std::array<HighPassBiquad, 2> filtersA_;
  std::array<HighPassBiquad, 2> filtersB_;
  double energySumA_ = 0;
  double energySumB_ = 0;
  double crossProductSum_ = 0;
  std::size_t frameCount_ = 0;
};

}  // namespace twolobe
