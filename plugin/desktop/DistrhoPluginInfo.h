// The plugin's description, under the names that DPF reads.
#pragma once

#define DISTRHO_PLUGIN_BRAND "Twolobe"
#define DISTRHO_PLUGIN_NAME "Twolobe"
#define DISTRHO_PLUGIN_URI "urn:twolobe:processor"

#define DISTRHO_PLUGIN_NUM_INPUTS 2
#define DISTRHO_PLUGIN_NUM_OUTPUTS 2
#define DISTRHO_PLUGIN_HAS_UI 0
#define DISTRHO_PLUGIN_IS_RT_SAFE 1

#define DISTRHO_PLUGIN_LV2_CATEGORY "lv2:SpatialPlugin"
#define DISTRHO_PLUGIN_VST3_CATEGORIES "Fx|Spatial|Stereo"
