import { ScrollView, type ScrollViewProps } from 'react-native';

/** It takes focus, so that a page with no controls can be scrolled from the keyboard. */
export const Scroller = (props: ScrollViewProps) => <ScrollView tabIndex={0} {...props} />;
