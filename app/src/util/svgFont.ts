import { Platform } from 'react-native';

/** SVG text is in the system typeface on a phone, but in a serif in the browser unless told. */
export const SVG_FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Roboto, Helvetica, Arial, sans-serif',
});
