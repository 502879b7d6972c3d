#include "bridge/NativeTwolobeModule.h"

#include <utility>

namespace facebook::react {

NativeTwolobeModule::NativeTwolobeModule(std::shared_ptr<CallInvoker> jsInvoker,
                                         std::unique_ptr<twolobe::AudioPort> audioPort,
                                         std::unique_ptr<twolobe::DisplayPort> displayPort)
    : NativeTwolobeCxxSpec(std::move(jsInvoker)),
      displayPort_(std::move(displayPort)),
      engine_(std::move(audioPort), *this) {}

NativeTwolobeModule::~NativeTwolobeModule() {
  displayPort_->setHingeListener(nullptr);
  displayPort_->setWakeLockEnabled(false);
}

JsCapabilities NativeTwolobeModule::getCapabilities(jsi::Runtime&) {
  const twolobe::PortCapabilities capabilities = engine_.getCapabilities();
  return {capabilities.canSelectOutput, capabilities.sampleRates, capabilities.bufferSizes};
}

AsyncPromise<std::string> NativeTwolobeModule::getPermission(jsi::Runtime& runtime) {
  AsyncPromise<std::string> promise(runtime, jsInvoker_);
  engine_.getPermission([promise](auto result) mutable { promise.resolve(toJsType(result)); });
  return promise;
}

AsyncPromise<std::string> NativeTwolobeModule::requestPermission(jsi::Runtime& runtime) {
  AsyncPromise<std::string> promise(runtime, jsInvoker_);
  engine_.requestPermission([promise](auto result) mutable { promise.resolve(toJsType(result)); });
  return promise;
}

AsyncPromise<JsDevices> NativeTwolobeModule::listDevices(jsi::Runtime& runtime) {
  AsyncPromise<JsDevices> promise(runtime, jsInvoker_);
  engine_.listDevices([promise](auto result) mutable { promise.resolve(toJsType(result)); });
  return promise;
}

AsyncPromise<JsStartResult> NativeTwolobeModule::start(jsi::Runtime& runtime,
                                                       JsStartRequest request) {
  AsyncPromise<JsStartResult> promise(runtime, jsInvoker_);
  const int pair = request.inputChannelPair;
  engine_.start(
      {{request.inputId, request.outputId}, pair, request.sampleRate, request.bufferFrames},
      [promise, pair](auto result) mutable { promise.resolve(toJsType(result, pair)); });
  return promise;
}

AsyncPromise<> NativeTwolobeModule::stop(jsi::Runtime& runtime) {
  AsyncPromise<> promise(runtime, jsInvoker_);
  engine_.stop([promise]() mutable { promise.resolve(); });
  return promise;
}

void NativeTwolobeModule::setParameters(jsi::Runtime& runtime, std::vector<double> values) {
  twolobe::ParameterValues parameters;
  if (values.size() != parameters.size()) {
    throw jsi::JSError(runtime, "setParameters: values has " + std::to_string(values.size()) +
                                    " elements, expected " + std::to_string(parameters.size()));
  }
  for (std::size_t address = 0; address < values.size(); ++address) {
    parameters[address] = static_cast<float>(values[address]);
  }
  engine_.setParameters(parameters);
}

void NativeTwolobeModule::setOutputMuted(jsi::Runtime&, bool muted) {
  engine_.setOutputMuted(muted);
}

void NativeTwolobeModule::setPairAnalysisEnabled(jsi::Runtime&, bool enabled) {
  engine_.setPairAnalysisEnabled(enabled);
}

void NativeTwolobeModule::setWakeLockEnabled(jsi::Runtime&, bool enabled) {
  displayPort_->setWakeLockEnabled(enabled);
}

void NativeTwolobeModule::observeHinge(jsi::Runtime&) {
  displayPort_->setHingeListener([this](auto hinge) { emitOnHingeChanged(toJsType(hinge)); });
}

void NativeTwolobeModule::onMeter(const twolobe::MeterFrame& frame) {
  std::array<float, twolobe::kMaxEncodedLength> values;
  const std::size_t length = twolobe::encodeMeterFrame(frame, values);
  emitOnMeter(std::vector<double>(values.data(), values.data() + length));
}

void NativeTwolobeModule::onDeviceLost(twolobe::DeviceLossReason reason) {
  emitOnDeviceLost(toJsType(reason));
}

void NativeTwolobeModule::onDeviceBack() { emitOnDeviceBack(); }
void NativeTwolobeModule::onDevicesChanged() { emitOnDevicesChanged(); }
void NativeTwolobeModule::onSelfMuted() { emitOnSelfMuted(); }

}  // namespace facebook::react
