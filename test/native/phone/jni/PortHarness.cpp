// Calls the Android ports as the engine does, with a fake in place of Oboe. See PortHarness.kt.
#include <jni.h>

#include <deque>
#include <iostream>
#include <memory>
#include <sstream>
#include <stdexcept>
#include <string>
#include <thread>
#include <utility>

#include "AndroidAudioPort.h"
#include "JniDisplayPort.h"

namespace twolobe {
namespace {

constexpr int kDefaultInputId = 1;
constexpr int kDefaultOutputId = 2;

template <typename... Values>
void printLine(const char* label, const Values&... values) {
  std::cout << label;
  ((std::cout << ' ' << values), ...);
  std::cout << std::endl;
}

const char* getName(DeviceKind kind) {
  if (kind == DeviceKind::kBuiltIn) return "builtIn";
  if (kind == DeviceKind::kWired) return "wired";
  if (kind == DeviceKind::kUsb) return "usb";
  return kind == DeviceKind::kBluetooth ? "bluetooth" : "unknown";
}

const char* getName(MicrophonePermission permission) {
  if (permission == MicrophonePermission::kGranted) return "granted";
  return permission == MicrophonePermission::kDenied ? "denied" : "undetermined";
}

const char* getName(DeviceLossReason reason) {
  if (reason == DeviceLossReason::kDisconnected) return "disconnected";
  if (reason == DeviceLossReason::kRouteChanged) return "routeChanged";
  return reason == DeviceLossReason::kInterrupted ? "interrupted" : "stalled";
}

const char* getName(StartFailure failure) {
  if (failure == StartFailure::kDeviceMissing) return "deviceMissing";
  if (failure == StartFailure::kDeviceBusy) return "deviceBusy";
  return failure == StartFailure::kUnsupportedFormat ? "unsupportedFormat" : "other";
}

struct PrintingListener final : AudioPortListener {
  void onRouteChanged(const Route&) override { printLine("listener routeChanged"); }
  void onDeviceRemoved(const std::string& id) override { printLine("listener deviceRemoved", id); }
  void onStreamLost(DeviceLossReason reason) override {
    printLine("listener lost", getName(reason));
  }
  void onInterruptionEnded() override { printLine("listener interruptionEnded"); }
  void onDevicesChanged() override { printLine("listener devicesChanged"); }
};

PrintingListener listener;
DuplexStream::Options streamOptions;
int inputSampleRate = 48000;
std::optional<int> inputLatencyFrames = 96;

struct FakeDuplexStream final : DuplexStream {
  std::variant<StreamFormat, StartFailure> open(StreamDirection direction,
                                                std::optional<int> deviceId,
                                                int channelCount) override {
    const bool isInput = direction == StreamDirection::kInput;
    printLine("stream open", isInput ? "input" : "output");
    if (isInput) {
      return StreamFormat{deviceId.value_or(kDefaultInputId), channelCount, inputSampleRate, 96,
                          inputLatencyFrames};
    }
    return StreamFormat{deviceId.value_or(kDefaultOutputId), channelCount, 48000, 192, 384};
  }
  std::optional<StartFailure> start(AudioCallback&) override { return std::nullopt; }
  void close() override { printLine("stream close"); }
};

struct Ports {
  AndroidAudioPort audio{[](DuplexStream::Options options) {
    streamOptions = std::move(options);
    return std::make_shared<FakeDuplexStream>();
  }};
  JniDisplayPort display;
};

// Oldest first. Never destroyed, because the VM shuts down before static destructors run.
std::deque<Ports>& portInstances = *new std::deque<Ports>();

void printDevices(const char* label, const std::vector<AudioDevice>& devices) {
  for (const AudioDevice& device : devices) {
    const auto channelCount = device.channelCount ? std::to_string(*device.channelCount) : "none";
    printLine(label, device.id, getName(device.kind), channelCount, device.name);
  }
}

void printHinge(std::optional<Hinge> hinge) {
  if (!hinge) return printLine("hinge none");
  printLine("hinge", hinge->isVertical ? "vertical" : "horizontal", hinge->x, hinge->y,
            hinge->width, hinge->height);
}

void openPort(AudioPort& port, std::istream& arguments) {
  StreamRequest request;
  arguments >> request.inputChannelCount >> request.route.inputId >> request.route.outputId;
  const auto result = port.open(request);
  if (const auto* failure = std::get_if<StartFailure>(&result)) {
    return printLine("failed", getName(*failure));
  }
  const auto& stream = std::get<GrantedStream>(result);
  printLine("granted input", stream.input.id, "channels", stream.inputChannelCount);
  printLine("granted output", stream.output.id, "channels", stream.outputChannelCount);
  printLine("granted rate", stream.sampleRate, "buffer", stream.bufferFrames, "inputBurst",
            stream.inputBurstFrames);
  printLine("latency", stream.latencySeconds ? std::to_string(*stream.latencySeconds) : "none");
  printLine("unprocessed", streamOptions.supportsUnprocessedInput ? "true" : "false");
  printLine("route", port.getRoute().inputId, port.getRoute().outputId);
}

void runCommand(const std::string& command) {
  std::istringstream arguments(command);
  std::string name;
  arguments >> name;
  if (name == "createPorts") return portInstances.emplace_back().audio.setListener(&listener);
  if (name == "destroyOldestPorts") return portInstances.pop_front();

  auto& [audio, display] = portInstances.back();
  if (name == "removeListener") return audio.setListener(nullptr);
  if (name == "getPermission") return printLine("permission", getName(audio.getPermission()));
  if (name == "requestPermission") return audio.requestPermission([] { printLine("answered"); });
  if (name == "listInputs") return printDevices("input", audio.listDevices().inputs);
  if (name == "listOutputs") return printDevices("output", audio.listDevices().outputs);
  if (name == "open") return openPort(audio, arguments);
  if (name == "close") return audio.close();
  if (name == "disconnectStream") return streamOptions.onLost(DeviceLossReason::kRouteChanged);
  if (name == "addHingeListener") return display.setHingeListener(printHinge);
  if (name == "removeHingeListener") return display.setHingeListener(nullptr);
  if (name == "enableWakeLock") return display.setWakeLockEnabled(true);
  if (name == "disableWakeLock") return display.setWakeLockEnabled(false);
  if (name == "refuseLowLatencyInput") return inputLatencyFrames.reset();
  if (name == "setInputSampleRate" && arguments >> inputSampleRate) return;
  throw std::invalid_argument("Invalid command: " + command);
}

}  // namespace
}  // namespace twolobe

extern "C" JNIEXPORT void Java_PortHarnessKt_runPortCommand(JNIEnv* env, jclass, jstring command) {
  const char* characters = env->GetStringUTFChars(command, nullptr);
  // Like the engine's control thread, this thread is not attached to the VM.
  std::thread(twolobe::runCommand, std::string(characters)).join();
  env->ReleaseStringUTFChars(command, characters);
}
