import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';

type Props = {
  title: string;
  addLabel: string;
  onAdd: () => void;
  hint?: string | false;
  busy?: boolean;
};

export default function AddHeading({ title, addLabel, onAdd, hint, busy }: Props) {
  const offline = useOffline();
  return (
    <>
      <SectionHeading
        title={title}
        right={
          <IconButton
            icon="plus"
            variant="primary"
            label={addLabel}
            disabled={offline || busy}
            onPress={onAdd}
          />
        }
      />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </>
  );
}
