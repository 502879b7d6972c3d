import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const SPEAKER = 'M3 9.5h3.5L11.5 5v14l-5-4.5H3Z';
const GEAR_TEETH =
  'M10.3 5.2 10.5 2.6 13.5 2.6 13.7 5.2 15.6 6 17.6 4.3 19.7 6.4 18 8.4 18.8 10.3 21.4 10.5 21.4 13.5 18.8 13.7 18 15.6 19.7 17.6 17.6 19.7 15.6 18 13.7 18.8 13.5 21.4 10.5 21.4 10.3 18.8 8.4 18 6.4 19.7 4.3 17.6 6 15.6 5.2 13.7 2.6 13.5 2.6 10.5 5.2 10.3 6 8.4 4.3 6.4 6.4 4.3 8.4 6Z';

// Stroked paths on a 24 × 24 grid.
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  check: 'M4.5 12.5l5 5 10-11',
  chevronDown: 'M7 10l5 5 5-5',
  chevronUp: 'M7 15l5-5 5 5',
  close: 'M6 6l12 12M18 6L6 18',
  gear: `${GEAR_TEETH}M9 12a3 3 0 1 0 6 0 3 3 0 1 0-6 0`,
  microphone: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0ZM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  more: 'M5 11.5h1v1H5ZM11.5 11.5h1v1h-1ZM18 11.5h1v1h-1Z',
  speakerOff: `${SPEAKER}M16 9.5l5 5M21 9.5l-5 5`,
  speakerOn: `${SPEAKER}M15.5 9a4.5 4.5 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12`,
};

export type IconName = keyof typeof PATHS;

interface IconProps {
  name: IconName;
  color?: keyof typeof colors;
  size?: number;
}

export function Icon({ name, color = 'text', size = 18 }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
