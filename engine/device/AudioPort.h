// The boundary between the portable engine and a platform's audio system.
//
// DeviceEngine calls AudioPort to list, open and close devices. The port passes audio to an
// AudioCallback and forwards system notifications to an AudioPortListener. A port makes no
// decision: it never mutes, retries or picks another device.
#pragma once

#include <cstddef>
#include <functional>
#include <optional>
#include <string>
#include <variant>
#include <vector>

namespace twolobe {

enum class DeviceKind { kBuiltIn, kWired, kUsb, kBluetooth, kUnknown };
enum class MicrophonePermission { kGranted, kDenied, kUndetermined };
enum class DeviceLossReason { kDisconnected, kRouteChanged, kInterrupted, kStalled };

enum class StartFailure {
  kPermissionDenied,
  kDeviceMissing,
  kDeviceBusy,
  kChannelsMissing,
  kUnsupportedFormat,
  kSystemError,
};

struct AudioDevice {
  std::string id;
  std::string name;
  DeviceKind kind = DeviceKind::kUnknown;
  // The most channels that the device can open, where the system tells.
  std::optional<int> channelCount;

  bool operator==(const AudioDevice&) const = default;
};

struct DeviceList {
  std::vector<AudioDevice> inputs;
  std::vector<AudioDevice> outputs;

  bool operator==(const DeviceList&) const = default;
};

// The ids of the devices that audio flows through.
struct Route {
  std::string inputId;
  std::string outputId;

  bool operator==(const Route&) const = default;
};

struct PortCapabilities {
  bool canSelectOutput = false;
  // The values that a StreamRequest may name. Empty where the system fixes the value.
  std::vector<int> sampleRates;
  std::vector<int> bufferSizes;
};

struct StreamRequest {
  // An empty id selects the system default.
  Route route;
  // The port opens this many input channels, or as many as the device has if that is fewer.
  int inputChannelCount = 2;
  std::optional<int> sampleRate;
  std::optional<int> bufferFrames;
};

// What the system granted, read back after opening.
struct GrantedStream {
  AudioDevice input;
  AudioDevice output;
  // The channels in each interleaved frame that the AudioCallback receives.
  int inputChannelCount = 0;
  int outputChannelCount = 0;
  int sampleRate = 0;
  int bufferFrames = 0;
  // The frames in which a separate input stream delivers its audio. 0 where one callback has both
  // the input and the output of a block.
  int inputBurstFrames = 0;
  // The system's input plus output delay, where it tells.
  std::optional<double> latencySeconds;
};

// Audio thread. The output callback is the only clock: in it, the port writes all the input that
// has arrived, in any number of calls, and then renders the output. Neither call blocks or
// allocates. Samples are interleaved.
class AudioCallback {
 public:
  virtual void writeInput(const float* samples, std::size_t frameCount) = 0;
  // Writes every sample of every channel.
  virtual void renderOutput(float* samples, std::size_t frameCount) = 0;

 protected:
  ~AudioCallback() = default;
};

// Any thread but the audio thread, also from inside an AudioPort call. Each call returns at once
// and does not call the port. Repeated and needless notifications are harmless.
class AudioPortListener {
 public:
  // The system announced a route change. `route` is the route now.
  virtual void onRouteChanged(const Route& route) = 0;
  // A device is no longer connected, whether or not the open stream uses it.
  virtual void onDeviceRemoved(const std::string& deviceId) = 0;
  // The open stream failed, was interrupted, or is about to move to a loudspeaker.
  virtual void onStreamLost(DeviceLossReason reason) = 0;
  virtual void onInterruptionEnded() = 0;
  // The result of `listDevices` may have changed.
  virtual void onDevicesChanged() = 0;

 protected:
  ~AudioPortListener() = default;
};

// Every call comes from DeviceEngine's control thread, a plain std::thread, and may block. The
// exception is `getCapabilities`, which may come from any thread. The port is constructed and
// destroyed on other threads.
class AudioPort {
 public:
  virtual ~AudioPort() = default;

  // After a call with nullptr returns, the previous listener receives nothing more.
  virtual void setListener(AudioPortListener* listener) = 0;

  virtual PortCapabilities getCapabilities() const = 0;
  virtual MicrophonePermission getPermission() = 0;
  // Shows the system's prompt and returns. Calls `onAnswered` once, from any thread.
  virtual void requestPermission(std::function<void()> onAnswered) = 0;
  virtual DeviceList listDevices() = 0;

  // Opens a stream without starting it. `close` follows every `open`, also a failed one.
  virtual std::variant<GrantedStream, StartFailure> open(const StreamRequest& request) = 0;
  // Starts the opened stream. Returns nothing on success.
  virtual std::optional<StartFailure> start(AudioCallback& callback) = 0;
  // The route of the opened stream.
  virtual Route getRoute() = 0;
  // Releases the microphone. After it returns, the callback is not called again.
  virtual void close() = 0;
};

}  // namespace twolobe
