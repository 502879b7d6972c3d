// The signal arithmetic: swap, mode conversion, gains, output conversion and bypass.
#pragma once

#include <array>
#include <cstddef>

#include "dsp/Vector.h"

namespace twolobe {

// The smoothed quantities. Gains are linear, with mute and polarity included. The others are
// crossfade weights: 0 or 1 at rest.
enum Control : std::size_t {
  kMidGain,
  kSideGain,
  kSwapWeight,
  kBypassWeight,
  kEncodeWeight,
  kDecodeWeight,
  // Equal to kDecodeWeight, except that it is 0 while both inputs carry one microphone.
  kDecodeSideWeight,
  kControlCount,
};

// Indexed by Control.
template <typename Value>
using Controls = std::array<Value, kControlCount>;

template <typename Value>
struct SignalTaps {
  Value mid;
  Value side;
  Value outputA;
  Value outputB;
};

template <typename Value>
TWOLOBE_INLINE inline Value crossfade(Value from, Value to, Value weight) {
  return (1.0f - weight) * from + weight * to;
}

// `Value` is a float or a vector of floats.
template <typename Value>
TWOLOBE_INLINE inline SignalTaps<Value> applySignalPath(const Controls<Value>& controls,
                                                        Value inputA, Value inputB) {
  const Value first = crossfade(inputA, inputB, controls[kSwapWeight]);
  const Value second = crossfade(inputB, inputA, controls[kSwapWeight]);
  const Value sum = first + second;
  const Value difference = first - second;

  // Inline and Encode take M = (L + R) / 2 and S = (L - R) / 2. Decode takes M and S as they come.
  const Value inlineScale = 0.5f * (1.0f - controls[kDecodeWeight] - controls[kEncodeWeight]);
  const Value encodeScale = 0.5f * controls[kEncodeWeight];
  const Value midToDecode =
      controls[kMidGain] * (inlineScale * sum + controls[kDecodeWeight] * first);
  const Value sideToDecode =
      controls[kSideGain] * (inlineScale * difference + controls[kDecodeSideWeight] * second);
  const Value encodedMid = controls[kMidGain] * (encodeScale * sum);
  const Value encodedSide = controls[kSideGain] * (encodeScale * difference);

  // Inline and Decode give L = M + S and R = M - S. Encode gives M and S.
  return {
      .mid = midToDecode + encodedMid,
      .side = sideToDecode + encodedSide,
      .outputA =
          crossfade(midToDecode + sideToDecode + encodedMid, inputA, controls[kBypassWeight]),
      .outputB =
          crossfade(midToDecode - sideToDecode + encodedSide, inputB, controls[kBypassWeight]),
  };
}

}  // namespace twolobe
