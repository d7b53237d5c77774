import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { attempt } from './attempt';

type Props = { label: string; message: string; action: () => Promise<unknown> };

/** A form's second button, for what cannot be undone. It asks first. */
export default function ConfirmedAction({ label, message, action }: Props) {
  const handlePress = () =>
    attempt(action, { title: label, message, confirmLabel: label, danger: true });
  return <Button label={label} variant="ghost" disabled={useOffline()} onPress={handlePress} />;
}
