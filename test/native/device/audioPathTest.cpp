#include <sanitizer/allocator_interface.h>

#include "EngineFixture.h"

using namespace twolobe;

namespace {
std::atomic<int> audioThreadAllocationCount = 0;
}

// The sanitizer's allocator calls this for every malloc and operator new.
extern "C" void __sanitizer_malloc_hook(const volatile void*, std::size_t) {
  if (isInAudioCallback) ++audioThreadAllocationCount;
}

TEST_CASE("each channel pair reaches the output, and an odd last channel is duplicated") {
  for (const int channelCount : {1, 2, 5, 8}) {
    for (int pair = 0; 2 * pair < channelCount; ++pair) {
      CAPTURE(channelCount);
      CAPTURE(pair);
      EngineFixture fixture;
      fixture.port.setDevices(TestPort::createDevices(channelCount));
      const RunningStream stream = fixture.startUnmuted({.inputChannelPair = pair});

      const int firstNumber = 2 * pair + 1;
      const int secondNumber = std::min(firstNumber + 1, channelCount);
      CHECK(stream.selectedChannelCount == secondNumber - firstNumber + 1);
      CHECK(fixture.port.runCallback(1) == std::vector{firstNumber / 16.0f, secondNumber / 16.0f});
    }
  }
}

TEST_CASE_FIXTURE(EngineFixture, "a one-channel output receives the mid") {
  port.setDevices(TestPort::createDevices(2, 1));
  engine.setParameters(createDecodeParameters());
  startUnmuted();
  CHECK(port.runCallback(1) == std::vector{1 / 16.0f});
}

TEST_CASE_FIXTURE(EngineFixture, "output channels beyond the second are zeroed") {
  port.setDevices(TestPort::createDevices(2, 4));
  engine.setParameters(createDecodeParameters());
  startUnmuted();
  CHECK(port.runCallback(1) == std::vector{3 / 16.0f, -1 / 16.0f, 0.0f, 0.0f});
}

TEST_CASE_FIXTURE(EngineFixture, "meter frames cover all audio even when they are read late") {
  startUnmuted();
  for (int block = 0; block < 300; ++block) port.runCallback(160);
  waitUntil([&] {
    port.runCallback(0);
    return events.meteredSeconds > 0.999f;
  });
  CHECK(events.meteredSeconds == doctest::Approx(1));
}

TEST_CASE("the allocation counter sees an allocation") {
  const int countBefore = audioThreadAllocationCount;
  isInAudioCallback = true;
  const TaskThread threadThatAllocates;
  isInAudioCallback = false;
  CHECK(audioThreadAllocationCount > countBefore);
}

TEST_CASE_FIXTURE(EngineFixture, "the audio thread does not allocate") {
  startUnmuted();
  const int countBefore = audioThreadAllocationCount;
  for (int block = 0; block < 200; ++block) {
    engine.setParameters(block % 2 ? createDecodeParameters() : getDefaultParameterValues());
    engine.setPairAnalysisEnabled(block % 5 != 0);
    engine.setOutputMuted(block % 7 == 0);
    port.runCallback(333);
  }
  CHECK(audioThreadAllocationCount == countBefore);
}
