#include "dsp/PairAnalyzer.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <utility>

#include "dsp/Vector.h"

namespace twolobe {
namespace {

constexpr double kCutoffHz = 200;
constexpr std::array kButterworthQ{0.5411961, 1.3065630};

// A DC offset, which the high-pass removes, keeps the filter state out of the denormal range.
constexpr double kAntiDenormalOffset = 1e-20;

}  // namespace

PairAnalyzer::HighPassBiquad::HighPassBiquad(int sampleRate, double q) {
  // The bilinear transform without prewarping, which would move the cutoff by 0.2 % at most.
  const double k = std::numbers::pi * kCutoffHz / sampleRate;
  b0_ = 1 / (1 + k / q + k * k);
  a1_ = 2 * (k * k - 1) * b0_;
  a2_ = (1 - k / q + k * k) * b0_;
}

double PairAnalyzer::HighPassBiquad::filterSample(double input) {
  const double scaledInput = b0_ * (input + kAntiDenormalOffset);
  const double output = scaledInput + state1_;
  state1_ = state2_ - 2 * scaledInput - a1_ * output;
  state2_ = scaledInput - a2_ * output;
  return output;
}

PairAnalyzer::PairAnalyzer(int sampleRate)
    : filtersA_{{{sampleRate, kButterworthQ[0]}, {sampleRate, kButterworthQ[1]}}},
      filtersB_(filtersA_) {}

void PairAnalyzer::addSamples(const float* inputA, const float* inputB, std::size_t frameCount) {
  for (std::size_t index = 0; index < frameCount; ++index) {
    const Float4 inputs = sanitizeSamples(Float4{inputA[index], inputB[index]});
    const double a = filtersA_[1].filterSample(filtersA_[0].filterSample(inputs[0]));
    const double b = filtersB_[1].filterSample(filtersB_[0].filterSample(inputs[1]));
    energySumA_ += a * a;
    energySumB_ += b * b;
    crossProductSum_ += a * b;
  }
  frameCount_ += frameCount;
}

PairStatistics PairAnalyzer::takeStatistics() {
  const double count = std::max(1.0, static_cast<double>(std::exchange(frameCount_, 0)));
  const auto takeMean = [count](double& sum) {
    return static_cast<float>(std::exchange(sum, 0) / count);
  };
  return {takeMean(energySumA_), takeMean(energySumB_), takeMean(crossProductSum_)};
}

}  // namespace twolobe
