import { Dimensions, Platform } from 'react-native';

const TABLET_SHORT_SIDE = 600;

const screen = Dimensions.get('screen');

/** The kind of device, settled once: an iPad in Split View keeps its dashboard. */
export const isTablet: boolean = Platform.OS === 'ios' ? Platform.isPad : Math.min(screen.width, screen.height) >= TABLET_SHORT_SIDE;
