#pragma once

#include <algorithm>
#include <mutex>
#include <vector>

#include "device/AudioPort.h"

namespace twolobe {

// True while this thread is inside an AudioCallback.
inline thread_local bool isInAudioCallback = false;

// An audio system with one clock. Like a real one, it opens the default device, the first in its
// list, in place of a missing one. Input channel n, counted from 1, carries the constant n / 16.
class TestPort final : public AudioPort {
 public:
  static DeviceList createDevices(int inputChannelCount = 2, int outputChannelCount = 2) {
    return {{{"interface-in", "Interface", DeviceKind::kUsb, inputChannelCount},
             {"microphone", "Microphone", DeviceKind::kBuiltIn, 1}},
            {{"interface-out", "Interface", DeviceKind::kUsb, outputChannelCount},
             {"speaker", "Speaker", DeviceKind::kBuiltIn, std::nullopt}}};
  }

  // Set these before the engine starts.
  MicrophonePermission permission = MicrophonePermission::kGranted;
  int sampleRate = 48'000;
  std::optional<StartFailure> startFailure;
  std::function<void()> onOpened;

  // Any thread may make the calls below.
  void setDevices(const DeviceList& devices) {
    const std::lock_guard lock(mutex_);
    devices_ = devices;
    if (!listener_) return;
    listener_->onRouteChanged(getRoute());
    listener_->onDevicesChanged();
  }

  void unplugInput() {
    DeviceList devices = createDevices();
    devices.inputs.erase(devices.inputs.begin());
    setDevices(devices);
  }

  AudioPortListener& getListener() {
    const std::lock_guard lock(mutex_);
    return *listener_;
  }

  int getOpenStreamCount() {
    const std::lock_guard lock(mutex_);
    return openStreamCount_;
  }

  // Runs one callback and returns its interleaved output, or nothing if no stream is started.
  std::vector<float> runCallback(std::size_t frameCount) {
    // A mutex of its own: sharing `mutex_` would hide races in the engine from ThreadSanitizer.
    const std::lock_guard lock(callbackMutex_);
    if (!callback_) return {};
    const auto inputChannelCount = static_cast<std::size_t>(granted_.inputChannelCount);
    std::vector<float> input(frameCount * inputChannelCount);
    for (std::size_t index = 0; index < input.size(); ++index) {
      input[index] = static_cast<float>(index % inputChannelCount + 1) / 16;
    }
    const float garbage = 99;
    std::vector<float> output(frameCount * static_cast<std::size_t>(granted_.outputChannelCount),
                              garbage);
    isInAudioCallback = true;
    callback_->writeInput(input.data(), frameCount);
    callback_->renderOutput(output.data(), frameCount);
    isInAudioCallback = false;
    return output;
  }

  void setListener(AudioPortListener* listener) override {
    const std::lock_guard lock(mutex_);
    listener_ = listener;
  }

  PortCapabilities getCapabilities() const override { return {true, {44'100, 48'000}, {64, 128}}; }
  MicrophonePermission getPermission() override { return permission; }

  void requestPermission(std::function<void()> onAnswered) override {
    permission = MicrophonePermission::kGranted;
    onAnswered();
  }

  DeviceList listDevices() override {
    const std::lock_guard lock(mutex_);
    return devices_;
  }

  std::variant<GrantedStream, StartFailure> open(const StreamRequest& request) override {
    const std::lock_guard lock(mutex_);
    ++openStreamCount_;
    requestedRoute_ = request.route;
    const AudioDevice input = findDevice(devices_.inputs, request.route.inputId);
    const AudioDevice output = findDevice(devices_.outputs, request.route.outputId);
    granted_ = {.input = input,
                .output = output,
                .inputChannelCount = *input.channelCount,
                .outputChannelCount = output.channelCount.value_or(2),
                .sampleRate = request.sampleRate.value_or(sampleRate),
                .bufferFrames = request.bufferFrames.value_or(128),
                .latencySeconds = 0.009};
    if (onOpened) onOpened();
    return granted_;
  }

  std::optional<StartFailure> start(AudioCallback& callback) override {
    const std::lock_guard lock(callbackMutex_);
    if (!startFailure) callback_ = &callback;
    return startFailure;
  }

  Route getRoute() override {
    const std::lock_guard lock(mutex_);
    return {findDevice(devices_.inputs, requestedRoute_.inputId).id,
            findDevice(devices_.outputs, requestedRoute_.outputId).id};
  }

  void close() override {
    const std::scoped_lock lock(mutex_, callbackMutex_);
    --openStreamCount_;
    callback_ = nullptr;
  }

 private:
  static AudioDevice findDevice(const std::vector<AudioDevice>& devices, const std::string& id) {
    const auto match = std::ranges::find(devices, id, &AudioDevice::id);
    return match == devices.end() ? devices.front() : *match;
  }

  std::recursive_mutex mutex_;
  AudioPortListener* listener_ = nullptr;
  DeviceList devices_ = createDevices();
  Route requestedRoute_;
  int openStreamCount_ = 0;
  GrantedStream granted_;
  std::mutex callbackMutex_;
  AudioCallback* callback_ = nullptr;
};

}  // namespace twolobe
