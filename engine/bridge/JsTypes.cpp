#include "bridge/JsTypes.h"

#include <array>

namespace facebook::react {
namespace {

// Each array is in the order of its enum.
constexpr std::array kPermissionNames{"granted", "denied", "undetermined"};
constexpr std::array kLossReasonNames{"disconnected", "routeChanged", "interrupted", "stalled"};
constexpr std::array kDeviceKindNames{"builtIn", "wired", "usb", "bluetooth", "unknown"};
constexpr std::array kFailureNames{"permissionDenied", "deviceMissing",     "deviceBusy",
                                   "channelsMissing",  "unsupportedFormat", "systemError"};

template <typename Names, typename Enum>
std::string getName(const Names& names, Enum value) {
  return names.at(static_cast<std::size_t>(value));
}

JsDevice toJsDevice(const twolobe::AudioDevice& device) {
  return {device.id, device.name, getName(kDeviceKindNames, device.kind), device.channelCount};
}

}  // namespace

std::string toJsType(twolobe::MicrophonePermission permission) {
  return getName(kPermissionNames, permission);
}

std::string toJsType(twolobe::DeviceLossReason reason) { return getName(kLossReasonNames, reason); }

JsDevices toJsType(const twolobe::DeviceList& devices) {
  JsDevices result;
  for (const auto& device : devices.inputs) result.inputs.push_back(toJsDevice(device));
  for (const auto& device : devices.outputs) result.outputs.push_back(toJsDevice(device));
  return result;
}

JsStartResult toJsType(const twolobe::StartResult& result, int inputChannelPair) {
  if (const auto* failure = std::get_if<twolobe::StartFailure>(&result)) {
    return {"failed", std::nullopt, getName(kFailureNames, *failure)};
  }
  const auto* running = std::get_if<twolobe::RunningStream>(&result);
  if (!running) return {"superseded", std::nullopt, std::nullopt};

  const twolobe::GrantedStream& granted = running->granted;
  const JsStream stream{
      .input = toJsDevice(granted.input),
      .output = toJsDevice(granted.output),
      .inputChannelPair = inputChannelPair,
      .inputChannelCount = running->selectedChannelCount,
      .outputChannelCount = granted.outputChannelCount == 1 ? 1 : 2,
      .sampleRate = granted.sampleRate,
      .bufferFrames = granted.bufferFrames,
      .latencySeconds = running->latencySeconds,
  };
  return {"running", stream, std::nullopt};
}

JsHingeEvent toJsType(const std::optional<twolobe::Hinge>& hinge) {
  if (!hinge) return {std::nullopt};
  return {JsHinge{hinge->isVertical ? "vertical" : "horizontal", hinge->x, hinge->y, hinge->width,
                  hinge->height}};
}

}  // namespace facebook::react
