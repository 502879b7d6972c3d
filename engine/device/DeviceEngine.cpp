#include "device/DeviceEngine.h"

#include <utility>

#include "dsp/SampleRate.h"

namespace twolobe {
namespace {

constexpr int kMaxInputChannelCount = 64;
constexpr std::chrono::milliseconds kPollInterval{8};
// The output's fade, plus the buffers that carry it to the device.
constexpr std::chrono::milliseconds kFadeOutTime{4 * kGlideMilliseconds};

bool matchesRequestedId(const AudioDevice& device, const std::string& requestedId) {
  return requestedId.empty() || device.id == requestedId;
}

std::optional<StartFailure> validateStream(const GrantedStream& granted,
                                           const StartRequest& request) {
  if (!matchesRequestedId(granted.input, request.route.inputId) ||
      !matchesRequestedId(granted.output, request.route.outputId)) {
    return StartFailure::kDeviceMissing;
  }
  if (!isSupportedSampleRate(granted.sampleRate) || granted.outputChannelCount < 1 ||
      granted.inputChannelCount > kMaxInputChannelCount) {
    return StartFailure::kUnsupportedFormat;
  }
  if (granted.inputChannelCount <= 2 * request.inputChannelPair) {
    return StartFailure::kChannelsMissing;
  }
  return std::nullopt;
}

std::optional<double> getTotalLatencySeconds(const GrantedStream& granted) {
  if (!granted.latencySeconds) return std::nullopt;
  return *granted.latencySeconds +
         static_cast<double>(granted.inputBurstFrames) / granted.sampleRate;
}

}  // namespace

DeviceEngine::DeviceEngine(std::unique_ptr<AudioPort> port, EngineListener& listener,
                           std::chrono::milliseconds stallTimeout)
    : port_(std::move(port)), listener_(listener), stallTimeout_(stallTimeout) {
  controlThread_->postTask([this] { port_->setListener(this); });
}

DeviceEngine::~DeviceEngine() {
  stop([this] { port_->setListener(nullptr); });
  controlThread_->join();
}

void DeviceEngine::getPermission(Completion<MicrophonePermission> complete) {
  controlThread_->postTask([this, complete] { complete(port_->getPermission()); });
}

void DeviceEngine::requestPermission(Completion<MicrophonePermission> complete) {
  controlThread_->postTask([this, complete] {
    port_->requestPermission([this, complete, controlThread = controlThread_] {
      controlThread->postTask([this, complete] { complete(port_->getPermission()); });
    });
  });
}

void DeviceEngine::listDevices(Completion<DeviceList> complete) {
  controlThread_->postTask([this, complete] { complete(port_->listDevices()); });
}

void DeviceEngine::start(StartRequest request, Completion<StartResult> complete) {
  controlThread_->postTask([this, request, complete, requestId = beginRequest()] {
    closeStream();
    const StartResult result = openStream(request, requestId);
    retryOn_ =
        std::holds_alternative<StartFailure>(result) ? RetryOn::kAnyChange : RetryOn::kNothing;
    complete(result);
  });
}

void DeviceEngine::stop(Completion<> complete) {
  beginRequest();
  controlThread_->postTask([this, complete] {
    closeStream();
    retryOn_ = RetryOn::kNothing;
    complete();
  });
}

void DeviceEngine::setOutputMuted(bool muted) {
  const std::lock_guard lock(mutex_);
  if (isRunning()) settings_.outputState = muted ? OutputState::kMuted : OutputState::kAudible;
}

void DeviceEngine::onRouteChanged(const Route& route) {
  const std::lock_guard lock(mutex_);
  if (route != route_) handleLoss(DeviceLossReason::kRouteChanged);
}

void DeviceEngine::onDeviceRemoved(const std::string& deviceId) {
  const std::lock_guard lock(mutex_);
  if (deviceId == route_.inputId || deviceId == route_.outputId) {
    handleLoss(DeviceLossReason::kDisconnected);
  }
}

void DeviceEngine::onStreamLost(DeviceLossReason reason) {
  const std::lock_guard lock(mutex_);
  handleLoss(reason);
}

void DeviceEngine::onInterruptionEnded() {
  controlThread_->postTask([this] {
    if (retryOn_ != RetryOn::kNothing) listener_.onDeviceBack();
  });
}

void DeviceEngine::onDevicesChanged() {
  controlThread_->postTask([this] {
    // A failed open can itself raise this notification, so an unchanged list must not cause a
    // retry.
    const DeviceList devices = port_->listDevices();
    if (std::exchange(reportedDevices_, devices) == devices) return;
    listener_.onDevicesChanged();
    if (retryOn_ == RetryOn::kAnyChange) listener_.onDeviceBack();
  });
}

std::uint64_t DeviceEngine::beginRequest() {
  const std::lock_guard lock(mutex_);
  if (isRunning()) silenceOutput(OutputState::kStopping);
  return ++requestId_;
}

bool DeviceEngine::isRunning() const {
  const OutputState state = settings_.outputState;
  return state == OutputState::kMuted || state == OutputState::kAudible;
}

void DeviceEngine::silenceOutput(OutputState state) {
  if (settings_.outputState.exchange(state) == OutputState::kAudible) {
    controlThread_->postTask([this] { listener_.onSelfMuted(); });
  }
}

void DeviceEngine::handleLoss(DeviceLossReason reason) {
  const bool wasRunning = isRunning();
  silenceOutput(OutputState::kStopped);
  if (!wasRunning) return;
  controlThread_->postTask([this, reason] {
    closeStream();
    retryOn_ =
        reason == DeviceLossReason::kInterrupted ? RetryOn::kInterruptionEnd : RetryOn::kAnyChange;
    listener_.onDeviceLost(reason);
  });
}

StartResult DeviceEngine::openStream(const StartRequest& request, std::uint64_t requestId) {
  if (requestId != requestId_) return Superseded{};
  if (request.inputChannelPair < 0 || request.inputChannelPair >= kMaxInputChannelCount / 2) {
    return StartFailure::kUnsupportedFormat;
  }
  if (port_->getPermission() != MicrophonePermission::kGranted) {
    return StartFailure::kPermissionDenied;
  }

  const auto opened = port_->open({request.route, 2 * (request.inputChannelPair + 1),
                                   request.sampleRate, request.bufferFrames});
  const auto* granted = std::get_if<GrantedStream>(&opened);
  if (const auto failure =
          granted ? validateStream(*granted, request) : std::get<StartFailure>(opened)) {
    port_->close();
    return *failure;
  }

  stream_ = std::make_unique<StreamCallback>(*granted, request.inputChannelPair, settings_);
  std::unique_lock lock(mutex_);
  if (requestId != requestId_) {
    lock.unlock();
    closeStream();
    return Superseded{};
  }
  route_ = {granted->input.id, granted->output.id};
  settings_.outputState = OutputState::kMuted;
  lock.unlock();

  if (const auto failure = port_->start(*stream_)) {
    closeStream();
    return *failure;
  }
  // A route change announced during `open` found no route to compare with.
  onRouteChanged(port_->getRoute());
  pollStream(requestId, TaskThread::Clock::now());
  return RunningStream{*granted, stream_->getSelectedChannelCount(),
                       getTotalLatencySeconds(*granted)};
}

void DeviceEngine::closeStream() {
  if (!stream_) return;
  if (settings_.outputState == OutputState::kStopping) std::this_thread::sleep_for(kFadeOutTime);
  {
    const std::lock_guard lock(mutex_);
    silenceOutput(OutputState::kStopped);
  }
  port_->close();
  stream_.reset();
}

void DeviceEngine::pollStream(std::uint64_t requestId,
                              TaskThread::Clock::time_point lastProgressTime) {
  if (!stream_ || requestId != requestId_) return;
  if (const auto frame = stream_->takeMeterFrame()) listener_.onMeter(*frame);

  const auto now = TaskThread::Clock::now();
  if (stream_->takeProgressFlag()) lastProgressTime = now;
  if (now - lastProgressTime > stallTimeout_) {
    onStreamLost(DeviceLossReason::kStalled);
    return;
  }
  controlThread_->postTask(
      [this, requestId, lastProgressTime] { pollStream(requestId, lastProgressTime); },
      kPollInterval);
}

}  // namespace twolobe
