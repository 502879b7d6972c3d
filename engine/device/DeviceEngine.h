// Runs a port's input through the processor to its output, and keeps that output safe.
//
// Three kinds of thread meet here. The caller (JavaScript) makes the public calls, none of which
// waits for a device. The engine's control thread talks to the port and emits every event. The
// port's notifications arrive on any thread, and silence the output there and then.
#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <mutex>
#include <variant>

#include "device/AudioPort.h"
#include "device/StreamCallback.h"
#include "device/TaskThread.h"

namespace twolobe {

struct StartRequest {
  // An empty id selects the system default.
  Route route;
  int inputChannelPair = 0;
  std::optional<int> sampleRate;
  std::optional<int> bufferFrames;
};

struct RunningStream {
  GrantedStream granted;
  // 1 for a one-channel device or an odd last channel, else 2.
  int selectedChannelCount = 0;
  // The system's delay plus the duplex buffer's.
  std::optional<double> latencySeconds;
};

// A later `start` or `stop` replaced the request.
struct Superseded {};

using StartResult = std::variant<RunningStream, StartFailure, Superseded>;

// Called on the control thread. src/api/engine/AudioEngine.ts states when each is emitted.
class EngineListener {
 public:
  virtual void onMeter(const MeterFrame& frame) = 0;
  virtual void onDeviceLost(DeviceLossReason reason) = 0;
  virtual void onDeviceBack() = 0;
  virtual void onDevicesChanged() = 0;
  virtual void onSelfMuted() = 0;

 protected:
  ~EngineListener() = default;
};

class DeviceEngine final : private AudioPortListener {
 public:
  template <typename... Result>
  using Completion = std::function<void(Result...)>;

  // A stream that passes no audio for `stallTimeout` counts as lost.
  DeviceEngine(std::unique_ptr<AudioPort> port, EngineListener& listener,
               std::chrono::milliseconds stallTimeout = std::chrono::seconds(2));
  ~DeviceEngine();

  // All public calls come from one thread. Completions run on the control thread.
  PortCapabilities getCapabilities() const { return port_->getCapabilities(); }
  void getPermission(Completion<MicrophonePermission> complete);
  void requestPermission(Completion<MicrophonePermission> complete);
  void listDevices(Completion<DeviceList> complete);

  void start(StartRequest request, Completion<StartResult> complete);
  void stop(Completion<> complete);

  void setParameters(const ParameterValues& values) { settings_.parameters.write(values); }
  void setPairAnalysisEnabled(bool enabled) { settings_.isPairAnalysisEnabled = enabled; }
  // Ignored unless a stream is running.
  void setOutputMuted(bool muted);

 private:
  void onRouteChanged(const Route& route) override;
  void onDeviceRemoved(const std::string& deviceId) override;
  void onStreamLost(DeviceLossReason reason) override;
  void onInterruptionEnded() override;
  void onDevicesChanged() override;

  // Fades a running stream out, supersedes earlier requests and returns the new request id.
  std::uint64_t beginRequest();

  // These require `mutex_`.
  bool isRunning() const;
  void silenceOutput(OutputState state);
  void handleLoss(DeviceLossReason reason);

  // These run on the control thread.
  StartResult openStream(const StartRequest& request, std::uint64_t requestId);
  void closeStream();
  void pollStream(std::uint64_t requestId, TaskThread::Clock::time_point lastProgressTime);

  const std::unique_ptr<AudioPort> port_;
  EngineListener& listener_;
  const std::chrono::milliseconds stallTimeout_;
  StreamSettings settings_;

  // Guards `route_` and every write to `requestId_` and `settings_.outputState`. The audio thread
  // never takes it, and it is never held during a call to the port or the listener.
  std::mutex mutex_;
  Route route_;
  std::atomic<std::uint64_t> requestId_ = 0;

  // Control thread only.
  std::unique_ptr<StreamCallback> stream_;
  std::optional<DeviceList> reportedDevices_;
  // What will make the engine emit `onDeviceBack`.
  enum class RetryOn { kNothing, kInterruptionEnd, kAnyChange };
  RetryOn retryOn_ = RetryOn::kNothing;

  // Shared so that a permission prompt answered after the engine is gone has somewhere to post.
  const std::shared_ptr<TaskThread> controlThread_ = std::make_shared<TaskThread>();
};

}  // namespace twolobe
