import { useWindowDimensions } from 'react-native';

/** Whether the device's text is so large that things side by side should stack. */
export const useLargeText = () => useWindowDimensions().fontScale >= 1.3;
