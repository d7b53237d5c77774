import ChoiceRow from './ChoiceRow';
import OptionSheet from './OptionSheet';
import Row from './Row';
import type { SheetProps } from './Sheet';
import type { Option } from './types';

type Props<Value> = Omit<SheetProps, 'children' | 'header'> & {
  options: readonly Option<Value>[];
  /** The current choice. Without this prop the options are a menu of actions. */
  value?: Value | null;
  onChoose: (value: Value) => void;
};

/** Closes itself on a choice. */
export default function ChoiceSheet<Value extends string | number>(props: Props<Value>) {
  const { value, onChoose, ...sheet } = props;
  const radio = 'value' in props;
  if (!sheet.visible) return null;
  const renderOption = (option: Option<Value>) => {
    const row = {
      title: option.label,
      subtitle: option.detail,
      icon: option.icon,
      hue: option.hue,
      onPress() {
        sheet.onClose();
        onChoose(option.value);
      },
    };
    return radio ? (
      <ChoiceRow key={option.value} {...row} selected={option.value === value} />
    ) : (
      <Row key={option.value} {...row} />
    );
  };
  return <OptionSheet {...sheet} radio={radio} renderOption={renderOption} />;
}
