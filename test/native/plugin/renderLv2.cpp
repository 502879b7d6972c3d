#include "../processor/RenderJob.h"
#include "Lv2Plugin.h"
#include "dsp/Parameters.h"

int main() {
  RenderJob job = readJob();
  Lv2Plugin plugin("urn:twolobe:processor", job.sampleRate);
  job.runCommands(
      [&](std::size_t address, float value) {
        if (address == twolobe::kBypass) {
          plugin.getControl("lv2_enabled") = 1 - value;
        } else {
          plugin.getControl(twolobe::kParameters.at(address).id) = value;
        }
      },
      [&](float* a, float* b, std::size_t frameCount) {
        plugin.connectAudio({a, b}, {a, b});
        plugin.run(frameCount);
      });
}
