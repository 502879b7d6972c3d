#pragma once

#include <memory>

#include "bridge/JsTypes.h"

namespace facebook::react {

// The TurboModule of both phones. Methods run on the JavaScript thread. Promises and events are
// completed from DeviceEngine's control thread, never from the audio thread: emitting takes a lock.
class NativeTwolobeModule final : public NativeTwolobeCxxSpec<NativeTwolobeModule>,
                                  private twolobe::EngineListener {
 public:
  NativeTwolobeModule(std::shared_ptr<CallInvoker> jsInvoker,
                      std::unique_ptr<twolobe::AudioPort> audioPort,
                      std::unique_ptr<twolobe::DisplayPort> displayPort);
  ~NativeTwolobeModule() override;

  JsCapabilities getCapabilities(jsi::Runtime& runtime);
  AsyncPromise<std::string> getPermission(jsi::Runtime& runtime);
  AsyncPromise<std::string> requestPermission(jsi::Runtime& runtime);
  AsyncPromise<JsDevices> listDevices(jsi::Runtime& runtime);
  AsyncPromise<JsStartResult> start(jsi::Runtime& runtime, JsStartRequest request);
  AsyncPromise<> stop(jsi::Runtime& runtime);
  void setParameters(jsi::Runtime& runtime, std::vector<double> values);
  void setOutputMuted(jsi::Runtime& runtime, bool muted);
  void setPairAnalysisEnabled(jsi::Runtime& runtime, bool enabled);
  void setWakeLockEnabled(jsi::Runtime& runtime, bool enabled);
  void observeHinge(jsi::Runtime& runtime);

 private:
  void onMeter(const twolobe::MeterFrame& frame) override;
  void onDeviceLost(twolobe::DeviceLossReason reason) override;
  void onDeviceBack() override;
  void onDevicesChanged() override;
  void onSelfMuted() override;

  const std::unique_ptr<twolobe::DisplayPort> displayPort_;
  twolobe::DeviceEngine engine_;
};

}  // namespace facebook::react
