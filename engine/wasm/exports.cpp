// The functions that WasmProcessor.ts calls. One module instance serves every processor in its
// audio thread, so the sample and meter buffers are shared.
#include <array>
#include <cstdlib>
#include <new>
#include <type_traits>

#include "dsp/SampleRate.h"
#include "dsp/StandaloneProcessor.h"

#define WASM_EXPORT extern "C" __attribute__((visibility("default")))

using namespace twolobe;

namespace {

constexpr std::size_t kBufferFrames = 4096;

alignas(16) std::array<std::array<float, kBufferFrames>, 2> channelBuffers;
std::array<float, kMaxEncodedLength> meterBuffer;

// Uses aligned_alloc because operator new would link the C++ runtime and its WASI imports.
template <typename Type, typename... Arguments>
Type* createInstance(int sampleRate, Arguments... arguments) {
  static_assert(std::is_trivially_destructible_v<Type>, "destroyInstance calls no destructor");
  if (!isSupportedSampleRate(sampleRate)) return nullptr;
  void* memory = std::aligned_alloc(alignof(Type), sizeof(Type));
  if (!memory) __builtin_trap();
  return new (memory) Type(sampleRate, arguments...);
}

// Processes the channel buffers in place. Returns the length of a new meter frame, or 0.
template <typename Type>
std::size_t processBuffers(Type& processor, std::size_t frameCount) {
  float* channelA = channelBuffers[0].data();
  float* channelB = channelBuffers[1].data();
  processor.process({channelA, channelB, channelA, channelB, frameCount});
  return processor.hasMeterFrame() ? encodeMeterFrame(processor.takeMeterFrame(), meterBuffer) : 0;
}

}  // namespace

WASM_EXPORT std::size_t getBufferFrames() { return kBufferFrames; }
WASM_EXPORT float* getChannelBuffer(std::size_t channel) { return channelBuffers[channel].data(); }
WASM_EXPORT float* getMeterBuffer() { return meterBuffer.data(); }
WASM_EXPORT void destroyInstance(void* processor) { std::free(processor); }

WASM_EXPORT Processor* createPlugin(int sampleRate) {
  return createInstance<Processor>(sampleRate);
}

WASM_EXPORT void setPluginParameter(Processor* processor, std::size_t address, float value) {
  processor->setParameter(address, value);
}

WASM_EXPORT void setMonoInput(Processor* processor, bool isMono) {
  processor->setMonoInput(isMono);
}

WASM_EXPORT std::size_t processPlugin(Processor* processor, std::size_t frameCount) {
  return processBuffers(*processor, frameCount);
}

WASM_EXPORT StandaloneProcessor* createStandalone(int sampleRate, int inputChannelCount) {
  return createInstance<StandaloneProcessor>(sampleRate, inputChannelCount);
}

WASM_EXPORT void setStandaloneParameter(StandaloneProcessor* processor, std::size_t address,
                                        float value) {
  processor->setParameter(address, value);
}

WASM_EXPORT void setOutputMuted(StandaloneProcessor* processor, bool muted) {
  processor->setOutputMuted(muted);
}

WASM_EXPORT void setPairAnalysisEnabled(StandaloneProcessor* processor, bool enabled) {
  processor->setPairAnalysisEnabled(enabled);
}

WASM_EXPORT std::size_t processStandalone(StandaloneProcessor* processor, std::size_t frameCount) {
  return processBuffers(*processor, frameCount);
}
