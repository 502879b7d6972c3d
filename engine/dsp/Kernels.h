// The per-sample loops. Each sanitizes, mixes and meters a block in one pass.
#pragma once

#include <array>

#include "dsp/Cubic.h"
#include "dsp/SignalPath.h"
#include "dsp/StereoBlock.h"

namespace twolobe {

// The running peak of each SIMD lane. Lanes are reduced once per meter period, not once per block.
struct alignas(Float8) LanePeaks {
  std::array<float, kLaneCount<Float8>> lanes{};
};

struct KernelPeaks {
  LanePeaks inputA;
  LanePeaks inputB;
  LanePeaks inputDifference;
  LanePeaks outputA;
  LanePeaks outputB;
  // Written by mixSettled. Mid and side then follow from the input peaks and the constant gains.
  LanePeaks inputSum;
  // Written by the gliding kernels.
  LanePeaks mid;
  LanePeaks side;
};

// The signal path at rest, as its response to a unit sample on each input.
struct MixMatrix {
  SignalTaps<float> fromInputA;
  SignalTaps<float> fromInputB;
};

struct Kernels {
  void (*mixSettled)(const StereoBlock&, const MixMatrix&, KernelPeaks&);
  // Requires every curve but the two gains to be constant.
  void (*mixGlidingGains)(const StereoBlock&, const Controls<Cubic>&, KernelPeaks&);
  void (*mixGliding)(const StereoBlock&, const Controls<Cubic>&, KernelPeaks&);
};

// Returns the widest kernels that this CPU runs. Every width gives the same bits.
Kernels selectKernels();

}  // namespace twolobe
