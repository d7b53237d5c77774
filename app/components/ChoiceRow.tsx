import Icon from './Icon';
import Row, { type RowProps } from './Row';

type Props = Omit<RowProps, 'trailing' | 'semantics'> & { selected: boolean; onPress: () => void };

export default function ChoiceRow({ selected, ...row }: Props) {
  return (
    <Row
      {...row}
      semantics={{ role: 'radio', 'aria-checked': selected }}
      trailing={
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={26}
          tone={selected ? 'green' : 'edge'}
        />
      }
    />
  );
}
