// The structs of src/api/native/NativeTwolobe.ts, and conversions from the engine's types.
#pragma once

#include <TwolobeSpecsJSI.h>

#include <optional>
#include <string>
#include <vector>

#include "bridge/DisplayPort.h"
#include "device/DeviceEngine.h"

namespace facebook::react {

// Codegen makes each field's type a template argument, in the order of the specification.
using JsCapabilities = NativeTwolobeCapabilities<bool, std::vector<int>, std::vector<int>>;
using JsDevice = NativeTwolobeDevice<std::string, std::string, std::string, std::optional<int>>;
using JsDevices = NativeTwolobeDevices<std::vector<JsDevice>, std::vector<JsDevice>>;
using JsStartRequest = NativeTwolobeStartRequest<std::string, std::string, int, std::optional<int>,
                                                 std::optional<int>>;
using JsStream =
    NativeTwolobeStream<JsDevice, JsDevice, int, int, int, int, int, std::optional<double>>;
using JsStartResult =
    NativeTwolobeStartResult<std::string, std::optional<JsStream>, std::optional<std::string>>;
using JsHinge = NativeTwolobeHinge<std::string, double, double, double, double>;
using JsHingeEvent = NativeTwolobeHingeEvent<std::optional<JsHinge>>;

template <>
struct Bridging<JsCapabilities> : NativeTwolobeCapabilitiesBridging<JsCapabilities> {};
template <>
struct Bridging<JsDevice> : NativeTwolobeDeviceBridging<JsDevice> {};
template <>
struct Bridging<JsDevices> : NativeTwolobeDevicesBridging<JsDevices> {};
template <>
struct Bridging<JsStartRequest> : NativeTwolobeStartRequestBridging<JsStartRequest> {};
template <>
struct Bridging<JsStream> : NativeTwolobeStreamBridging<JsStream> {};
template <>
struct Bridging<JsStartResult> : NativeTwolobeStartResultBridging<JsStartResult> {};
template <>
struct Bridging<JsHinge> : NativeTwolobeHingeBridging<JsHinge> {};
template <>
struct Bridging<JsHingeEvent> : NativeTwolobeHingeEventBridging<JsHingeEvent> {};

std::string toJsType(twolobe::MicrophonePermission permission);
std::string toJsType(twolobe::DeviceLossReason reason);
JsDevices toJsType(const twolobe::DeviceList& devices);
JsStartResult toJsType(const twolobe::StartResult& result, int inputChannelPair);
JsHingeEvent toJsType(const std::optional<twolobe::Hinge>& hinge);

}  // namespace facebook::react
