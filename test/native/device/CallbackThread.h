#pragma once

#include <chrono>
#include <thread>

#include "TestPort.h"

namespace twolobe {

// Runs the port's callbacks at about real time, passing each output to `onOutput`, until destroyed.
inline std::jthread startCallbackThread(TestPort& port, auto onOutput) {
  return std::jthread([&port, onOutput](std::stop_token stopToken) {
    while (!stopToken.stop_requested()) {
      onOutput(port.runCallback(64));
      std::this_thread::sleep_for(std::chrono::milliseconds(1));
    }
  });
}

}  // namespace twolobe
