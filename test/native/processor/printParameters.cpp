// Prints the parameter table as one JSON object per line.
#include <cstdio>

#include "dsp/Parameters.h"

int main() {
  constexpr std::array kKindNames{"indexed", "float", "bool"};
  for (const twolobe::ParameterInfo& info : twolobe::kParameters) {
    std::printf(R"({"id":"%s","name":"%s","kind":"%s","min":%g,"max":%g,"default":%g})"
                "\n",
                info.id, info.name, kKindNames[static_cast<std::size_t>(info.kind)], info.minValue,
                info.maxValue, info.defaultValue);
  }
}
