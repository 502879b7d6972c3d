#pragma once

#include <cstddef>

#include "dsp/MeterFrame.h"
#include "dsp/Vector.h"

namespace twolobe {

// Measures the correlation of a left/right signal and samples it for the scope.
class StereoImageMeter {
 public:
  explicit StereoImageMeter(int sampleRate);

  void addSamples(const float* left, const float* right, std::size_t frameCount);
  // Returns the image of the samples added since the previous call.
  StereoImage takeImage();

 private:
  struct ProductSums {
    Float4 leftLeft{};
    Float4 rightRight{};
    Float4 leftRight{};
  };

  void addScopePoints(const float* left, const float* right, std::size_t frameCount);

  ProductSums sums_;
  const std::size_t scopeStride_;
  std::size_t framesUntilScopePoint_ = 0;
  std::size_t frameCount_ = 0;
  StereoImage image_;
};

}  // namespace twolobe
