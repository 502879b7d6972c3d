#include "device/TaskThread.h"

#include <utility>

namespace twolobe {

TaskThread::TaskThread() : thread_([this] { runTasks(); }) {}

TaskThread::~TaskThread() {
  if (thread_.joinable()) join();
}

void TaskThread::postTask(std::function<void()> task, Clock::duration delay) {
  const std::lock_guard lock(mutex_);
  tasks_.emplace(Clock::now() + delay, std::move(task));
  tasksChanged_.notify_one();
}

void TaskThread::join() {
  {
    const std::lock_guard lock(mutex_);
    isJoining_ = true;
    tasksChanged_.notify_one();
  }
  thread_.join();
}

void TaskThread::runTasks() {
  while (true) {
    std::unique_lock lock(mutex_);
    if (!tasks_.empty() && tasks_.begin()->first <= Clock::now()) {
      const auto task = tasks_.extract(tasks_.begin());
      lock.unlock();
      task.mapped()();
    } else if (isJoining_) {
      return;
    } else if (tasks_.empty()) {
      tasksChanged_.wait(lock);
    } else {
      tasksChanged_.wait_until(lock, tasks_.begin()->first);
    }
  }
}

}  // namespace twolobe
