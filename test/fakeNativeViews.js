// The host component's name. The unit project imports this file and cannot load react-native.
const View = 'View';

/** Tests pick a value with `fireEvent(picker, 'valueChange', {}, date)`. */
export function FakeDateTimePicker(props) {
  const { value, minimumDate, maximumDate } = props;
  if (!(value instanceof Date)) {
    throw new TypeError(`value must be a Date, received ${value}`);
  }
  if (minimumDate && maximumDate && minimumDate.getTime() > maximumDate.getTime()) {
    throw new RangeError(`minimumDate ${minimumDate} is after maximumDate ${maximumDate}`);
  }
  return <View {...props} testID="date-time-picker" />;
}

export function FakeHtmlPreview(props) {
  return <View {...props} testID="html-preview" />;
}
