import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { confirm, toast } from '../../../components/overlays';

type Props = { label: string; message: string; action: () => Promise<unknown> };

/** A form's second button, for what cannot be undone. It asks first. */
export default function ConfirmedAction({ label, message, action }: Props) {
  const handlePress = async () => {
    if (!(await confirm({ title: label, message, confirmLabel: label, danger: true }))) return;
    await action().catch((error: Error) => toast(error.message, { failed: true }));
  };
  return <Button label={label} variant="ghost" disabled={useOffline()} onPress={handlePress} />;
}
