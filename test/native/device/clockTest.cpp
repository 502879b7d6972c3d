#include <doctest/doctest.h>

#include <cmath>
#include <memory>
#include <numbers>
#include <random>
#include <thread>

#include "ClickMeter.h"
#include "device/StreamCallback.h"

using namespace twolobe;

namespace {

constexpr int kSampleRate = 48'000;
constexpr std::int64_t kRampLength = 4096;

// Input A is a 1 kHz sine at -6 dBFS. Input B is a sawtooth that tells the index of each frame.
struct UnmutedStream {
  explicit UnmutedStream(int inputBurstFrames)
      : callback(
            std::make_unique<StreamCallback>(GrantedStream{.inputChannelCount = 2,
                                                           .outputChannelCount = 2,
                                                           .sampleRate = kSampleRate,
                                                           .inputBurstFrames = inputBurstFrames},
                                             0, settings)) {
    settings.outputState = OutputState::kAudible;
    for (std::size_t index = 0; index < sineCycle.size(); ++index) {
      sineCycle[index] =
          static_cast<float>(0.5 * std::sin(2 * std::numbers::pi * (index + 0.5) / 48));
    }
  }

  void writeInput(std::size_t frameCount) {
    input.resize(2 * frameCount);
    for (std::size_t index = 0; index < frameCount; ++index, ++writtenFrames) {
      input[2 * index] = sineCycle[writtenFrames % sineCycle.size()];
      input[2 * index + 1] = static_cast<float>(writtenFrames % kRampLength) / kRampLength;
    }
    callback->writeInput(input.data(), frameCount);
  }

  void renderOutput(std::size_t frameCount) {
    output.resize(2 * frameCount);
    callback->renderOutput(output.data(), frameCount);
  }

  // How far the last output frame is behind the last input frame. Unknown near the sawtooth's edge.
  std::optional<double> getDelayFrames() const {
    const std::int64_t newestIndex = (writtenFrames - 1) % kRampLength;
    if (newestIndex < kRampLength / 4 || newestIndex > 3 * kRampLength / 4) return std::nullopt;
    return static_cast<double>(newestIndex) - output.back() * kRampLength;
  }

  StreamSettings settings;
  std::unique_ptr<StreamCallback> callback;
  std::array<float, 48> sineCycle;
  std::int64_t writtenFrames = 0;
  std::vector<float> input;
  std::vector<float> output;
};

struct ClockScenario {
  int seconds;
  double driftPpm;
  int inputBurst = 192;
  int outputBurst = 192;
};

// Each callback runs late by a random part of half a burst, and takes the whole bursts by then.
void checkSeparateClocks(const ClockScenario& scenario) {
  CAPTURE(scenario.driftPpm);
  CAPTURE(scenario.inputBurst);
  UnmutedStream stream(scenario.inputBurst);
  ClickMeter clickMeter;
  std::mt19937 generator(1);
  const int maxJitterFrames = std::min(scenario.inputBurst, scenario.outputBurst) / 2;
  std::uniform_real_distribution<double> jitter(0, maxJitterFrames);
  double maxDelayFrames = 0;
  int dropOutCount = 0;

  for (std::int64_t frame = 0; frame < std::int64_t{scenario.seconds} * kSampleRate;
       frame += scenario.outputBurst) {
    const double capturedFrames = (frame + jitter(generator)) * (1 + scenario.driftPpm * 1e-6);
    while (stream.writtenFrames + scenario.inputBurst <= capturedFrames) {
      stream.writeInput(scenario.inputBurst);
    }
    stream.renderOutput(scenario.outputBurst);
    if (frame < kSampleRate / 10) continue;

    for (std::size_t index = 0; index < stream.output.size(); index += 2) {
      clickMeter.addSample(stream.output[index]);
    }
    dropOutCount += stream.output[0] == 0 && stream.output[2] == 0;
    maxDelayFrames = std::max(maxDelayFrames, stream.getDelayFrames().value_or(0));
  }
  MESSAGE("click ", clickMeter.getPeakDb(), " dBFS, longest delay ", maxDelayFrames, " frames");
  CHECK(dropOutCount == 0);
  CHECK(clickMeter.getPeakDb() < -60);
  CHECK(maxDelayFrames > 0);
  // Where bursts do not line up, a late callback also finds the input that arrived meanwhile.
  const int allowedJitterFrames = scenario.outputBurst % scenario.inputBurst ? maxJitterFrames : 0;
  CHECK(std::round(maxDelayFrames) <= 2 * scenario.inputBurst + allowedJitterFrames);
}

}  // namespace

TEST_CASE("with one clock, callbacks of changing size return their own input") {
  UnmutedStream stream(0);
  std::mt19937 generator(1);
  for (int block = 0; block < 300; ++block) {
    const std::size_t frameCount = generator() % 5000;
    stream.writeInput(frameCount);
    stream.renderOutput(frameCount);
    REQUIRE(stream.output == stream.input);
  }
}

TEST_CASE("separate streams without drift are delayed by exactly one burst") {
  UnmutedStream stream(96);
  for (int block = 0; block < 1000; ++block) {
    stream.writeInput(96);
    stream.renderOutput(96);
    REQUIRE(stream.getDelayFrames().value_or(96) == 96);
  }
}

TEST_CASE("the backlog of an output stall is dropped within a second") {
  UnmutedStream stream(96);
  for (int block = 0; block < 700; ++block) {
    stream.writeInput(block == 100 ? 9600 : 96);
    stream.renderOutput(96);
    if (block > 600) REQUIRE(stream.getDelayFrames().value_or(96) == 96);
  }
}

TEST_CASE("drifting streams with unequal bursts stay clean and bounded") {
  for (const double driftPpm : {-200, 200}) {
    for (const int inputBurst : {48, 96, 240}) {
      checkSeparateClocks({.seconds = 30, .driftPpm = driftPpm, .inputBurst = inputBurst});
    }
  }
}

TEST_CASE("an hour at 200 ppm of drift stays clean and within two bursts" *
          doctest::test_suite("hour")) {
  const std::jthread slowInput(checkSeparateClocks,
                               ClockScenario{.seconds = 3600, .driftPpm = -200});
  const std::jthread fastInput(checkSeparateClocks,
                               ClockScenario{.seconds = 3600, .driftPpm = 200});
}
