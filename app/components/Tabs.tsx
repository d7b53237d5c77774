import Segmented, { type SegmentedProps } from './Segmented';

export default function Tabs<Value extends string | number>(
  props: Omit<SegmentedProps<Value>, 'tabs'>,
) {
  return <Segmented {...props} tabs />;
}
