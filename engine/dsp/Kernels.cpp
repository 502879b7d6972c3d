#include "dsp/Kernels.h"

namespace twolobe {
namespace {

// Keeps one LanePeaks in a register for the length of a loop, and writes it back afterwards.
template <typename Vector>
class PeakTracker {
 public:
  TWOLOBE_INLINE explicit PeakTracker(LanePeaks& storage)
      : storage_(storage), peaks_(loadLanes<Vector>(storage.lanes.data())) {}
  TWOLOBE_INLINE ~PeakTracker() { storeLanes(storage_.lanes.data(), peaks_); }

  TWOLOBE_INLINE void addSamples(Vector samples) { peaks_ = max(abs(samples), peaks_); }

 private:
  LanePeaks& storage_;
  Vector peaks_;
};

// Runs `mixVector(offset, inputA, inputB)`, which returns both outputs, over the block.
template <typename Vector, typename MixVector>
TWOLOBE_INLINE inline void mixBlock(const StereoBlock block, KernelPeaks& peaks,
                                    MixVector mixVector) {
  PeakTracker<Vector> inputPeakA(peaks.inputA);
  PeakTracker<Vector> inputPeakB(peaks.inputB);
  PeakTracker<Vector> differencePeak(peaks.inputDifference);
  PeakTracker<Vector> outputPeakA(peaks.outputA);
  PeakTracker<Vector> outputPeakB(peaks.outputB);
  forEachVector<Vector>(
      block.frameCount, [&](std::size_t offset, std::size_t laneCount) TWOLOBE_INLINE {
        const auto inputA = sanitizeSamples(loadLanes<Vector>(block.inputA + offset, laneCount));
        const auto inputB = sanitizeSamples(loadLanes<Vector>(block.inputB + offset, laneCount));
        inputPeakA.addSamples(inputA);
        inputPeakB.addSamples(inputB);
        differencePeak.addSamples(inputA - inputB);
        const auto [outputA, outputB] = mixVector(offset, inputA, inputB);
        storeLanes(block.outputA + offset, outputA, laneCount);
        storeLanes(block.outputB + offset, outputB, laneCount);
        outputPeakA.addSamples(outputA);
        outputPeakB.addSamples(outputB);
      });
}

template <typename Vector>
TWOLOBE_INLINE inline void mixSettled(const StereoBlock& block, const MixMatrix& matrix,
                                      KernelPeaks& peaks) {
  const SignalTaps<float> fromA = matrix.fromInputA;
  const SignalTaps<float> fromB = matrix.fromInputB;
  PeakTracker<Vector> sumPeak(peaks.inputSum);
  mixBlock<Vector>(block, peaks, [&](std::size_t, Vector inputA, Vector inputB) TWOLOBE_INLINE {
    sumPeak.addSamples(inputA + inputB);
    return std::array{fromA.outputA * inputA + fromB.outputA * inputB,
                      fromA.outputB * inputA + fromB.outputB * inputB};
  });
}

template <typename Vector, bool kWeightsGlide>
TWOLOBE_INLINE inline void mixGliding(const StereoBlock& block, const Controls<Cubic>& sharedCurves,
                                      KernelPeaks& peaks) {
  // A local copy cannot alias the outputs, so the compiler loads it outside the loop.
  const Controls<Cubic> curves = sharedCurves;
  PeakTracker<Vector> midPeak(peaks.mid);
  PeakTracker<Vector> sidePeak(peaks.side);
  mixBlock<Vector>(block, peaks,
                   [&](std::size_t offset, Vector inputA, Vector inputB) TWOLOBE_INLINE {
                     const auto frameIndices = getFrameIndices<Vector>(offset);
                     const auto getWeight = [&](Control control) TWOLOBE_INLINE {
                       return kWeightsGlide ? curves[control].evaluate(frameIndices)
                                            : broadcast<Vector>(curves[control].c0);
                     };
                     const Controls<Vector> controls{curves[kMidGain].evaluate(frameIndices),
                                                     curves[kSideGain].evaluate(frameIndices),
                                                     getWeight(kSwapWeight),
                                                     getWeight(kBypassWeight),
                                                     getWeight(kEncodeWeight),
                                                     getWeight(kDecodeWeight),
                                                     getWeight(kDecodeSideWeight)};
                     const auto taps = applySignalPath(controls, inputA, inputB);
                     midPeak.addSamples(taps.mid);
                     sidePeak.addSamples(taps.side);
                     return std::array{taps.outputA, taps.outputB};
                   });
}

#if defined(__x86_64__)
template <auto kKernel, typename Settings>
__attribute__((target("avx2"))) void runWithAvx2(const StereoBlock& block, const Settings& settings,
                                                 KernelPeaks& peaks) {
  kKernel(block, settings, peaks);
}
#endif

}  // namespace

Kernels selectKernels() {
#if defined(__x86_64__)
  if (__builtin_cpu_supports("avx2")) {
    return {runWithAvx2<mixSettled<Float8>>, runWithAvx2<mixGliding<Float8, false>>,
            runWithAvx2<mixGliding<Float8, true>>};
  }
#endif
  return {mixSettled<Float4>, mixGliding<Float4, false>, mixGliding<Float4, true>};
}

}  // namespace twolobe
