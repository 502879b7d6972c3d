// Adapts Processor to DPF, which builds the VST3 and the LV2. The host stores the parameters.
#include <algorithm>
#include <array>
#include <atomic>

#include "DistrhoPlugin.hpp"
#include "dsp/Processor.h"
#include "dsp/SampleRate.h"

START_NAMESPACE_DISTRHO

class TwolobePlugin final : public Plugin {
 public:
  TwolobePlugin()
      : Plugin(twolobe::kParameterCount, /*programCount=*/0, /*stateCount=*/0),
        processor_(static_cast<int>(getSampleRate())) {
    std::ranges::copy(twolobe::getDefaultParameterValues(), hostValues_.begin());
  }

 private:
  const char* getLabel() const override { return DISTRHO_PLUGIN_NAME; }
  const char* getDescription() const override { return "Mid/side stereo processor"; }
  const char* getMaker() const override { return DISTRHO_PLUGIN_BRAND; }
  const char* getLicense() const override { return "Free to use"; }
  uint32_t getVersion() const override { return d_version(TWOLOBE_VERSION_NUMBERS); }
  // The VST3 class id derives from this, and hosts store that id in projects.
  int64_t getUniqueId() const override { return d_cconst('T', 'w', 'l', 'b'); }

  void initAudioPort(bool isInput, uint32_t index, AudioPort& port) override {
    port.groupId = kPortGroupStereo;
    Plugin::initAudioPort(isInput, index, port);
  }

  void initParameter(uint32_t address, Parameter& parameter) override {
    if (address == twolobe::kBypass) {
      parameter.initDesignation(kParameterDesignationBypass);
      return;
    }
    const twolobe::ParameterInfo& info = twolobe::kParameters[address];
    parameter.symbol = info.id;
    parameter.name = info.name;
    parameter.ranges = ParameterRanges(info.defaultValue, info.minValue, info.maxValue);
    parameter.hints = kParameterIsAutomatable;
    switch (info.kind) {
      case twolobe::ParameterKind::kIndexed:
        parameter.hints |= kParameterIsInteger;
        initModeLabels(parameter.enumValues);
        break;
      case twolobe::ParameterKind::kFloat:
        parameter.unit = "dB";
        break;
      case twolobe::ParameterKind::kBool:
        parameter.hints |= kParameterIsBoolean | kParameterIsInteger;
        break;
    }
  }

  static void initModeLabels(ParameterEnumerationValues& labels) {
    labels.count = twolobe::kModeLabels.size();
    labels.restrictedMode = true;
    // DPF takes ownership of the array.
    auto* values = new ParameterEnumerationValue[labels.count];
    for (std::size_t index = 0; index < labels.count; ++index) {
      values[index] = {static_cast<float>(index), twolobe::kModeLabels[index]};
    }
    labels.values = values;
  }

  float getParameterValue(uint32_t address) const override {
    return hostValues_[address].load(std::memory_order_relaxed);
  }

  // A VST3 host also calls this from its main thread, while `run` is in progress.
  void setParameterValue(uint32_t address, float value) override {
    hostValues_[address].store(value, std::memory_order_relaxed);
    hasNewValues_.store(true, std::memory_order_release);
  }

  void applyNewValues() {
    // The load spares most blocks the slower exchange.
    if (!hasNewValues_.load(std::memory_order_relaxed) || !hasNewValues_.exchange(false)) return;
    for (uint32_t address = 0; address < twolobe::kParameterCount; ++address) {
      processor_.setParameter(address, getParameterValue(address));
    }
  }

  void activate() override {
    isSampleRateSupported_ = twolobe::isSupportedSampleRate(getSampleRate());
    if (!isSampleRateSupported_) {
      // DPF gives a plugin no way to fail its activation.
      d_stderr("Twolobe is silent: sample rate %.0f is outside %d to %d", getSampleRate(),
               twolobe::kMinSampleRate, twolobe::kMaxSampleRate);
    }
    processor_.reset(static_cast<int>(getSampleRate()));
  }

  void run(const float** inputs, float** outputs, uint32_t frameCount) override {
    if (isSampleRateSupported_) {
      applyNewValues();
      processor_.process({inputs[0], inputs[1], outputs[0], outputs[1], frameCount});
    } else {
      std::fill_n(outputs[0], frameCount, 0.0f);
      std::fill_n(outputs[1], frameCount, 0.0f);
    }
  }

  std::array<std::atomic<float>, twolobe::kParameterCount> hostValues_;
  std::atomic<bool> hasNewValues_ = false;
  bool isSampleRateSupported_ = true;
  twolobe::Processor processor_;
};

Plugin* createPlugin() { return new TwolobePlugin(); }

END_NAMESPACE_DISTRHO
