import { Platform } from 'react-native';

const onWeb = (style: object): object | undefined => (Platform.OS === 'web' ? style : undefined);

/** Leaves vertical drags to the page's scrolling, and sideways ones to the component. */
export const sidewaysTouch = onWeb({ touchAction: 'pan-y', userSelect: 'none' });

/** For what draws its own focus ring, or takes focus without being a control. */
export const noOutline = onWeb({ outlineStyle: 'none' });
