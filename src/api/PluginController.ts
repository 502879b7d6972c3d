import type { Meters } from './meters/createMeters';
import type { BriefNotices } from './notices/createBriefNotices';
import type { Presets } from './presets/createPresets';
import type { ParameterController } from './processor/ParameterController';

/** All that PluginView knows of one processor instance. It outlives the view. */
export interface PluginController {
  parameters: ParameterController;
  meters: Meters;
  presets: Presets;
  notices: BriefNotices;
}
