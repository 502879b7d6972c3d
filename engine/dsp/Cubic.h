#pragma once

#include "dsp/Vector.h"

namespace twolobe {

// c0 + c1*t + c2*t^2 + c3*t^3, where t is `elapsedFrames` plus the index of a frame in the block.
struct Cubic {
  float c0 = 0;
  float c1 = 0;
  float c2 = 0;
  float c3 = 0;
  float elapsedFrames = 0;

  template <typename Vector>
  TWOLOBE_INLINE Vector evaluate(Vector frameIndices) const {
    const Vector t = frameIndices + elapsedFrames;
    return c0 + t * (c1 + t * (c2 + t * c3));
  }
};

}  // namespace twolobe
