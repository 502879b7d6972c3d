#include <memory>

#include "RenderJob.h"
#include "dsp/StandaloneProcessor.h"

namespace {

void applySetting(twolobe::Processor& processor, std::size_t opcode, float value) {
  processor.setParameter(opcode, value);
}

void applySetting(twolobe::StandaloneProcessor& processor, std::size_t opcode, float value) {
  if (opcode == kSetOutputMuted) {
    processor.setOutputMuted(value == 1);
  } else if (opcode == kSetPairAnalysis) {
    processor.setPairAnalysisEnabled(value == 1);
  } else {
    processor.setParameter(opcode, value);
  }
}

void runJob(RenderJob& job, auto processor) {
  std::vector<float> frames;
  job.runCommands([&](std::size_t opcode, float value) { applySetting(*processor, opcode, value); },
                  [&](float* a, float* b, std::size_t frameCount) {
                    processor->process({a, b, a, b, frameCount});
                    if (!processor->hasMeterFrame()) return;
                    std::array<float, twolobe::kMaxEncodedLength> values;
                    const std::size_t length =
                        encodeMeterFrame(processor->takeMeterFrame(), values);
                    frames.push_back(static_cast<float>(length));
                    frames.insert(frames.end(), values.data(), values.data() + length);
                  });
  writeFloats(frames);
}

}  // namespace

int main() {
  RenderJob job = readJob();
  if (job.deviceChannelCount == 0) {
    runJob(job, std::make_unique<twolobe::Processor>(job.sampleRate));
  } else {
    runJob(job,
           std::make_unique<twolobe::StandaloneProcessor>(job.sampleRate, job.deviceChannelCount));
  }
}
