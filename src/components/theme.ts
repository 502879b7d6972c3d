import { Platform } from 'react-native';
import { create } from 'twrnc';

export const colors = {
  page: '#0d1015',
  panel: '#161b23',
  control: '#222935',
  line: '#2a3240',
  text: '#e9edf2',
  white: '#ffffff',
  dim: '#9aa5b5',
  mid: '#f4b24a',
  side: '#45c8d0',
  level: '#4cc38a',
  loud: '#e5d352',
  clip: '#f2555a',
  danger: '#d1343a',
  notice: '#f3e48a',
  'notice-panel': '#3a3214',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

// A web font is global to the page, so there its name must not match a font of a plugin's host.
const fontPrefix = Platform.OS === 'web' ? 'Twolobe-' : '';
export const fontFamilies = {
  regular: `${fontPrefix}Inter-Regular`,
  strong: `${fontPrefix}Inter-SemiBold`,
};

/** Spacing is Tailwind's, in units of 4 points: `h-11` is a 44-point touch target. */
export const tw = create({
  theme: {
    colors,
    fontFamily: fontFamilies,
    fontSize: {
      scale: ['10px', '12px'],
      caption: ['12px', '16px'],
      body: ['14px', '20px'],
      heading: ['16px', '22px'],
      title: ['18px', '24px'],
    },
  },
});
