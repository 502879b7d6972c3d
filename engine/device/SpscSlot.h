#pragma once

#include <atomic>
#include <optional>

namespace twolobe {

// A wait-free queue of one value, for one producer thread and one consumer thread.
template <typename Value>
class SpscSlot {
 public:
  bool isEmpty() const { return !isFull_.load(); }

  // Requires `isEmpty()`.
  void push(const Value& value) {
    value_ = value;
    isFull_.store(true);
  }

  std::optional<Value> pop() {
    if (isEmpty()) return std::nullopt;
    std::optional<Value> value = value_;
    isFull_.store(false);
    return value;
  }

 private:
  Value value_{};
  std::atomic<bool> isFull_ = false;
};

}  // namespace twolobe
