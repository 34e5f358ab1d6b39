import { View } from 'react-native';

/** Android's picker is a dialog. This holds what it was last opened with. */
export const DateTimePickerAndroid = {
  opened: undefined,
  open(options: object) {
    DateTimePickerAndroid.opened = options;
  },
};

/** iOS's picker is a view, which a test turns by firing `valueChange`. */
export default function DateTimePicker(props: object) {
  return <View {...props} />;
}
