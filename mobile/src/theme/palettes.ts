export type Area = 'calendar' | 'tasks' | 'lists' | 'birthdays' | 'family';

export const DARK_PALETTE = {
  isDark: true,
  background: '#121212',
  card: '#1E1E1E',
  control: '#2A2A2C',
  raised: '#2A2A2C',
  shadow: '0 4px 16px #00000066',
  selectedSegment: '#414145',
  border: '#2C2C2E',
  fieldBorder: '#414145',
  outline: '#7C8187',
  backdrop: '#000000A6',
  switchTrack: '#48484C',
  switchThumb: '#FFFFFF',
  text: '#ECEDEE',
  secondary: '#9BA1A6',
  onAccent: '#121212',
  calendar: '#4F9DF5',
  tasks: '#FF9F3D',
  lists: '#2EC4AE',
  birthdays: '#FF6B9D',
  family: '#A78BFA',
  error: '#FF6B66',
  success: '#5CC862',
  warning: '#FFB340',
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F5F5F7',
  card: '#FFFFFF',
  control: '#E9E9EE',
  raised: '#FFFFFF',
  shadow: '0 4px 16px #00000024',
  selectedSegment: '#FFFFFF',
  border: '#E3E3E8',
  fieldBorder: '#D5D5DB',
  outline: '#868B92',
  backdrop: '#00000066',
  switchTrack: '#C7C8CD',
  switchThumb: '#FFFFFF',
  text: '#17181A',
  secondary: '#62686F',
  onAccent: '#FFFFFF',
  calendar: '#1769D2',
  tasks: '#B85000',
  lists: '#00786C',
  birthdays: '#CC1A5B',
  family: '#6D43D8',
  error: '#C92A2A',
  success: '#237A2B',
  warning: '#935B00',
};

export const MEMBER_COLOURS = [
  { name: 'Blue', value: '#4F9DF5' },
  { name: 'Orange', value: '#F5A13D' },
  { name: 'Green', value: '#4CBF73' },
  { name: 'Pink', value: '#F0719B' },
  { name: 'Purple', value: '#A78BFA' },
  { name: 'Teal', value: '#2BBFCB' },
  { name: 'Coral', value: '#F2705F' },
  { name: 'Yellow', value: '#D9C23A' },
  { name: 'Brown', value: '#C08F6B' },
  { name: 'Slate', value: '#93A3B8' },
] as const;

export const FORMER_MEMBER_COLOUR = '#9BA1A6';
export const ON_MEMBER_COLOUR = '#121212';
export const MARK_BACKGROUND_COLOUR = '#1B1B1E';
