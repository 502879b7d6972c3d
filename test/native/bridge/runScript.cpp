// Runs the script on stdin with the real TurboModule on a TestPort, until it calls `host.finish`.
#include <jsc/JSCRuntime.h>

#include <deque>
#include <iostream>
#include <iterator>

#include "../device/CallbackThread.h"
#include "bridge/NativeTwolobeModule.h"

using namespace facebook;

namespace {

class QueueInvoker final : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    calls_.push_back(std::move(call));
  }

  void invokeSync(react::CallFunc&&) override {
    throw std::logic_error("invokeSync is not expected");
  }

  void runQueuedCalls(jsi::Runtime& runtime) {
    std::unique_lock lock(mutex_);
    const auto calls = std::exchange(calls_, {});
    lock.unlock();
    for (const react::CallFunc& call : calls) call(runtime);
  }

 private:
  std::mutex mutex_;
  std::deque<react::CallFunc> calls_;
};

struct TestDisplay final : twolobe::DisplayPort {
  void setHingeListener(twolobe::HingeListener listener) override {
    if (!listener) return;
    listener(std::nullopt);
    listener(twolobe::Hinge{.isVertical = true, .x = 400.5, .y = 0, .width = 20, .height = 700});
  }
  void setWakeLockEnabled(bool enabled) override { isWakeLockEnabled = enabled; }

  bool isWakeLockEnabled = false;
};

void runScript(jsi::Runtime& runtime, const std::string& script) {
  const auto invoker = std::make_shared<QueueInvoker>();
  auto* port = new twolobe::TestPort;
  auto* display = new TestDisplay;
  const auto module = std::make_shared<react::NativeTwolobeModule>(
      invoker, std::unique_ptr<twolobe::AudioPort>(port),
      std::unique_ptr<twolobe::DisplayPort>(display));

  std::array<std::atomic<double>, 2> lastOutput{};
  const auto callbackThread = startCallbackThread(*port, [&](const std::vector<float>& output) {
    lastOutput[0] = output.empty() ? 0 : output[0];
    lastOutput[1] = output.empty() ? 0 : output[1];
  });

  std::optional<std::string> result;
  jsi::Object host(runtime);
  const auto addFunction = [&](const char* name, auto function) {
    host.setProperty(runtime, name,
                     react::bridging::toJs(runtime, std::function(function), invoker));
  };
  addFunction("unplugInput", [&] { port->unplugInput(); });
  addFunction("replugInput", [&] { port->setDevices(twolobe::TestPort::createDevices()); });
  addFunction("readOutput", [&] { return std::vector<double>{lastOutput[0], lastOutput[1]}; });
  addFunction("getOpenStreamCount", [&] { return port->getOpenStreamCount(); });
  addFunction("isWakeLockEnabled", [&] { return display->isWakeLockEnabled; });
  addFunction("finish", [&](std::string text) { result = text; });
  host.setProperty(runtime, "module", jsi::Object::createFromHostObject(runtime, module));
  runtime.global().setProperty(runtime, "host", host);

  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script), "script.js");
  while (!result) {
    invoker->runQueuedCalls(runtime);
    runtime.global().getPropertyAsFunction(runtime, "runDueTimers").call(runtime);
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
  }
  std::cout << *result;
}

}  // namespace

int main() {
  const auto runtime = jsc::makeJSCRuntime();
  runScript(*runtime, {std::istreambuf_iterator<char>(std::cin), {}});
  react::LongLivedObjectCollection::get(*runtime).clear();
}
