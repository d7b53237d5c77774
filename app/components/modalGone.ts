import { Platform } from 'react-native';

const DISMISSAL_MS = 150;

/**
 * iOS may drop a request to open or close a modal while another is leaving. A modal that closes by
 * unmounting never reports `onDismiss`, so this waits a moment instead.
 */
export const modalGone = () =>
  Platform.OS === 'ios' ? new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS)) : undefined;
