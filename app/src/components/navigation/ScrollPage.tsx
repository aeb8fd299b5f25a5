import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from '../../theme/layout';

/** Focusable, so that a hardware keyboard can scroll a page of plain text. */
export const ScrollPage = (props: ScrollViewProps) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.page}
    {...props}
  />
);
