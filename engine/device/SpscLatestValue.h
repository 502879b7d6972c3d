#pragma once

#include <array>
#include <atomic>

namespace twolobe {

// A wait-free triple buffer: one thread writes whole values, and one reads the newest.
template <typename Value>
class SpscLatestValue {
 public:
  explicit SpscLatestValue(const Value& initialValue) { slots_.fill(initialValue); }

  void write(const Value& value) {
    slots_[writeIndex_] = value;
    writeIndex_ = sharedIndex_.exchange(writeIndex_ | kUnreadFlag) & ~kUnreadFlag;
  }

  // The reference is valid until the next call.
  const Value& read() {
    if (sharedIndex_.load() & kUnreadFlag) {
      readIndex_ = sharedIndex_.exchange(readIndex_) & ~kUnreadFlag;
    }
    return slots_[readIndex_];
  }

 private:
  static constexpr unsigned kUnreadFlag = 4;

  std::array<Value, 3> slots_;
  unsigned writeIndex_ = 0;
  std::atomic<unsigned> sharedIndex_ = 1;
  unsigned readIndex_ = 2;
};

}  // namespace twolobe
