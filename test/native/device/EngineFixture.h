#pragma once

#include <doctest/doctest.h>

#include <future>

#include "TestPort.h"
#include "device/DeviceEngine.h"

namespace twolobe {

inline void waitUntil(const std::function<bool()>& condition) {
  const auto deadline = std::chrono::steady_clock::now() + std::chrono::seconds(10);
  while (!condition()) {
    REQUIRE_MESSAGE((std::chrono::steady_clock::now() < deadline),
                    "waitUntil timed out after 10 s");
    std::this_thread::sleep_for(std::chrono::microseconds(200));
  }
}

inline bool isSilent(const std::vector<float>& samples) {
  return std::ranges::all_of(samples, [](float sample) { return sample == 0; });
}

inline ParameterValues createDecodeParameters() {
  ParameterValues values = getDefaultParameterValues();
  values[kMode] = static_cast<float>(Mode::kDecode);
  return values;
}

struct EventCounter : EngineListener {
  std::atomic<float> meteredSeconds = 0;
  std::atomic<int> lossCount = 0;
  std::atomic<DeviceLossReason> lastLossReason;
  std::atomic<int> backCount = 0;
  std::atomic<int> selfMuteCount = 0;

  void onMeter(const MeterFrame& frame) override { meteredSeconds += frame.durationSeconds; }
  void onDeviceLost(DeviceLossReason reason) override {
    lastLossReason = reason;
    ++lossCount;
  }
  void onDeviceBack() override { ++backCount; }
  void onDevicesChanged() override {}
  void onSelfMuted() override { ++selfMuteCount; }
};

struct EngineFixture {
  explicit EngineFixture(std::chrono::milliseconds stallTimeout = std::chrono::hours(1))
      : engine(std::unique_ptr<AudioPort>(&port), events, stallTimeout) {}

  std::future<StartResult> beginStart(const StartRequest& request = {}) {
    const auto promise = std::make_shared<std::promise<StartResult>>();
    engine.start(request, [promise](StartResult result) { promise->set_value(result); });
    return promise->get_future();
  }

  StartFailure getStartFailure(const StartRequest& request = {}) {
    return std::get<StartFailure>(beginStart(request).get());
  }

  RunningStream startUnmuted(const StartRequest& request = {}) {
    const auto stream = std::get<RunningStream>(beginStart(request).get());
    engine.setOutputMuted(false);
    return stream;
  }

  void waitForControlThread() {
    const auto promise = std::make_shared<std::promise<void>>();
    engine.listDevices([promise](DeviceList) { promise->set_value(); });
    promise->get_future().wait();
  }

  // The engine owns the port.
  TestPort& port = *new TestPort;
  EventCounter events;
  DeviceEngine engine;
};

}  // namespace twolobe
