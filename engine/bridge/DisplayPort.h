// The boundary between the TurboModule and a platform's window: hinge and screen wake lock.
#pragma once

#include <functional>
#include <optional>

namespace twolobe {

// The bounds of a fold or of the gap between two screens, in window points (dp on Android).
struct Hinge {
  // A vertical hinge separates a left pane from a right pane.
  bool isVertical = false;
  double x = 0;
  double y = 0;
  double width = 0;
  double height = 0;
};

using HingeListener = std::function<void(std::optional<Hinge>)>;

// Calls come from any thread.
class DisplayPort {
 public:
  virtual ~DisplayPort() = default;

  // Reports the current hinge soon after this call and then each change, from any thread. After a
  // call with nullptr returns, the previous listener receives nothing more.
  virtual void setHingeListener(HingeListener listener) = 0;
  virtual void setWakeLockEnabled(bool enabled) = 0;
};

}  // namespace twolobe
