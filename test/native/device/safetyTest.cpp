#include "CallbackThread.h"
#include "EngineFixture.h"

using namespace twolobe;

TEST_CASE_FIXTURE(EngineFixture, "after a route change the very first block is silent") {
  startUnmuted();
  REQUIRE_FALSE(isSilent(port.runCallback(64)));

  // Blocking the control thread keeps the stream open, so only the audio thread can be silencing
  // it.
  std::promise<void> unblock;
  engine.listDevices([blocker = unblock.get_future().share()](DeviceList) { blocker.wait(); });
  SUBCASE("new route") { port.unplugInput(); }
  SUBCASE("device removed") { port.getListener().onDeviceRemoved("interface-out"); }
  SUBCASE("interruption") { port.getListener().onStreamLost(DeviceLossReason::kInterrupted); }
  engine.setOutputMuted(false);

  CHECK(port.runCallback(64) == std::vector<float>(128));
  unblock.set_value();
}

TEST_CASE_FIXTURE(EngineFixture, "notifications about other devices leave the sound on") {
  startUnmuted();
  port.getListener().onDeviceRemoved("speaker");
  port.getListener().onRouteChanged(port.getRoute());
  CHECK_FALSE(isSilent(port.runCallback(64)));
}

TEST_CASE_FIXTURE(EngineFixture, "a route change during the open is reported as a loss") {
  port.onOpened = [&] { port.unplugInput(); };
  startUnmuted();
  CHECK(isSilent(port.runCallback(64)));
  waitUntil([&] { return events.lossCount == 1; });
}

TEST_CASE_FIXTURE(EngineFixture, "a failed start names its cause and leaves nothing open") {
  SUBCASE("the system substitutes another device") {
    port.unplugInput();
    CHECK(getStartFailure({.route = {"interface-in", ""}}) == StartFailure::kDeviceMissing);
  }
  SUBCASE("no permission") {
    port.permission = MicrophonePermission::kDenied;
    CHECK(getStartFailure() == StartFailure::kPermissionDenied);
  }
  SUBCASE("busy device") {
    port.startFailure = StartFailure::kDeviceBusy;
    CHECK(getStartFailure() == StartFailure::kDeviceBusy);
  }
  SUBCASE("768 kHz") {
    port.sampleRate = 768'000;
    CHECK(getStartFailure() == StartFailure::kUnsupportedFormat);
  }
  SUBCASE("65 input channels") {
    port.setDevices(TestPort::createDevices(65));
    CHECK(getStartFailure() == StartFailure::kUnsupportedFormat);
  }
  CHECK(port.getOpenStreamCount() == 0);
}

TEST_CASE_FIXTURE(EngineFixture, "the end of an interruption invites a retry and reopens nothing") {
  startUnmuted();
  port.getListener().onStreamLost(DeviceLossReason::kInterrupted);
  port.getListener().onInterruptionEnded();
  waitForControlThread();
  CHECK(events.backCount == 1);
  CHECK(port.getOpenStreamCount() == 0);
}

TEST_CASE_FIXTURE(EngineFixture, "an unchanged device list does not invite another retry") {
  port.startFailure = StartFailure::kSystemError;
  getStartFailure();
  for (int count = 0; count < 3; ++count) port.getListener().onDevicesChanged();
  waitForControlThread();
  CHECK(events.backCount == 1);
}

TEST_CASE("the watchdog closes a stream whose callbacks stop") {
  EngineFixture fixture(std::chrono::milliseconds(50));
  fixture.startUnmuted();
  waitUntil([&] { return fixture.events.lossCount == 1; });
  CHECK(fixture.events.lastLossReason == DeviceLossReason::kStalled);
  CHECK(fixture.port.getOpenStreamCount() == 0);
}

TEST_CASE_FIXTURE(EngineFixture,
                  "1,000 losses and returns during setting changes leave one stream") {
  constexpr int kLossCount = 1000;
  ParameterValues values = createDecodeParameters();
  {
    const auto callbackThread = startCallbackThread(port, [](auto) {});
    for (int loss = 1; loss <= kLossCount; ++loss) {
      startUnmuted({.route = {"interface-in", ""}});
      const std::jthread systemThread([&] {
        std::this_thread::sleep_for(std::chrono::microseconds(loss));
        port.unplugInput();
        port.setDevices(TestPort::createDevices());
      });
      waitUntil([&] {
        values[kSideGainDb] = values[kSideGainDb] == 0 ? -20 : 0;
        engine.setParameters(values);
        engine.setOutputMuted(false);
        return events.lossCount == loss;
      });
    }
  }
  engine.setParameters(createDecodeParameters());
  startUnmuted();
  CHECK(events.selfMuteCount == kLossCount);
  CHECK(port.getOpenStreamCount() == 1);
  CHECK(port.runCallback(1) == std::vector{3 / 16.0f, -1 / 16.0f});
}
