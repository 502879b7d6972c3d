#pragma once

#include <chrono>
#include <condition_variable>
#include <functional>
#include <map>
#include <mutex>
#include <thread>

namespace twolobe {

// A thread that runs tasks one at a time, in the order in which they fall due.
class TaskThread {
 public:
  using Clock = std::chrono::steady_clock;

  TaskThread();
  ~TaskThread();

  // Any thread but the audio thread.
  void postTask(std::function<void()> task, Clock::duration delay = {});
  // Runs the tasks that are due, discards the others and ends the thread.
  void join();

 private:
  void runTasks();

  std::mutex mutex_;
  std::condition_variable tasksChanged_;
  std::multimap<Clock::time_point, std::function<void()>> tasks_;
  bool isJoining_ = false;
  std::thread thread_;
};

}  // namespace twolobe
