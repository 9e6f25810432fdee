import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser moves the page clear of its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';

/** It takes focus, so that a page with no controls can be scrolled from the keyboard. */
export const Scroller = (props: ScrollViewProps) => <ScrollView tabIndex={0} {...props} />;
