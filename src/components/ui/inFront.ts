import { createContext } from 'react';

/**
 * Asks whether the surrounding screen or sheet is in front at this very moment. The second press
 * of a double tap can arrive before React has drawn what the first one opened or closed.
 */
export const InFrontContext = createContext<() => boolean>(() => true);
