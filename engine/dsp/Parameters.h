// The ten host parameters. Ids and addresses are public: hosts store them in projects.
#pragma once

#include <array>
#include <cstddef>

namespace twolobe {

enum ParameterAddress : std::size_t {
  kMode,
  kSwapLR,
  kBypass,
  kMidGainDb,
  kSideGainDb,
  kMidMute,
  kSideMute,
  kMidInvert,
  kSideInvert,
  kLink,
  kParameterCount,
};

enum class Mode { kInline, kDecode, kEncode };
inline constexpr std::array kModeLabels{"Inline", "Decode", "Encode"};

enum class ParameterKind { kIndexed, kFloat, kBool };

struct ParameterInfo {
  const char* id;
  const char* name;
  ParameterKind kind;
  float minValue;
  float maxValue;
  float defaultValue;
};

// Indexed by ParameterAddress.
inline constexpr std::array<ParameterInfo, kParameterCount> kParameters{{
    {"mode", "Mode", ParameterKind::kIndexed, 0, 2, 0},
    {"swapLR", "Swap L/R", ParameterKind::kBool, 0, 1, 0},
    {"bypass", "Bypass", ParameterKind::kBool, 0, 1, 0},
    {"midGainDb", "Mid gain", ParameterKind::kFloat, -48, 24, 0},
    {"sideGainDb", "Side gain", ParameterKind::kFloat, -48, 24, 0},
    {"midMute", "Mute mid", ParameterKind::kBool, 0, 1, 0},
    {"sideMute", "Mute side", ParameterKind::kBool, 0, 1, 0},
    {"midInvert", "Invert mid", ParameterKind::kBool, 0, 1, 0},
    {"sideInvert", "Invert side", ParameterKind::kBool, 0, 1, 0},
    {"link", "Link", ParameterKind::kBool, 0, 1, 0},
}};

// Indexed by ParameterAddress.
using ParameterValues = std::array<float, kParameterCount>;

constexpr ParameterValues getDefaultParameterValues() {
  ParameterValues values{};
  for (std::size_t address = 0; address < kParameterCount; ++address) {
    values[address] = kParameters[address].defaultValue;
  }
  return values;
}

}  // namespace twolobe
