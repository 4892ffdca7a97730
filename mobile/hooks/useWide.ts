import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/tokens';

/** Whether the window has room for two panes. */
export const useWide = () => useWindowDimensions().width >= sizes.wide;
