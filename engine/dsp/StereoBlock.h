#pragma once

#include <cstddef>

namespace twolobe {

// A view of two input and two output channels. An output may be the same buffer as an input.
struct StereoBlock {
  const float* inputA;
  const float* inputB;
  float* outputA;
  float* outputB;
  std::size_t frameCount;

  StereoBlock getSlice(std::size_t offset, std::size_t count) const {
    return {inputA + offset, inputB + offset, outputA + offset, outputB + offset, count};
  }
};

}  // namespace twolobe
