// A job that test/processor/support/renderJob.ts compiled, as float32 on stdin, and its result on
// stdout: both channels, then each meter frame as its length and its values.
#pragma once

#include <array>
#include <cstdio>
#include <span>
#include <stdexcept>
#include <vector>

// An opcode below these is a parameter address.
enum Opcode { kSetOutputMuted = 100, kSetPairAnalysis, kProcess };

inline std::vector<float> readFloats(float count) {
  std::vector<float> values(static_cast<std::size_t>(count));
  if (std::fread(values.data(), sizeof(float), values.size(), stdin) != values.size()) {
    throw std::runtime_error("stdin ended before the job was complete");
  }
  return values;
}

inline void writeFloats(std::span<const float> values) {
  if (!values.empty()) std::fwrite(values.data(), sizeof(float), values.size(), stdout);
}

struct RenderJob {
  int sampleRate;
  int deviceChannelCount;
  // Pairs of opcode and value.
  std::vector<float> commands;
  std::array<std::vector<float>, 2> channels;

  // Calls `applySetting(opcode, value)` and, in place, `processBlock(a, b, frameCount)`.
  void runCommands(auto applySetting, auto processBlock) {
    std::size_t offset = 0;
    for (std::size_t index = 0; index < commands.size(); index += 2) {
      const auto opcode = static_cast<std::size_t>(commands[index]);
      if (opcode == kProcess) {
        const auto frameCount = static_cast<std::size_t>(commands[index + 1]);
        processBlock(channels[0].data() + offset, channels[1].data() + offset, frameCount);
        offset += frameCount;
      } else {
        applySetting(opcode, commands[index + 1]);
      }
    }
    writeFloats(channels[0]);
    writeFloats(channels[1]);
  }
};

inline RenderJob readJob() {
  const std::vector<float> header = readFloats(4);
  return {static_cast<int>(header[0]),
          static_cast<int>(header[1]),
          readFloats(header[2]),
          {readFloats(header[3]), readFloats(header[3])}};
}
