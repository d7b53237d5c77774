import type { RosterChild } from '@kp/contract/api/attendance';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Pill from '../../../components/Pill';
import { hueFor } from '../../../config/tokens';
import { useRosterWords } from '../../../i18n/words/roster';
import PrivatePicture from '../../common/files/PrivatePicture';

export function ChildFace({ child, size }: { child: RosterChild; size?: number }) {
  const picture = child.photoId && <PrivatePicture publicId={child.photoId} />;
  return <Avatar name={child.firstName} hue={hueFor(child.id)} size={size} picture={picture} />;
}

export function AllergyPill({ allergies }: { allergies: string }) {
  const t = useRosterWords();
  return (
    <View accessible role="img" aria-label={t('allergy', { allergies })} className="max-w-full">
      <Pill hue="red" icon="alert" label={allergies} />
    </View>
  );
}
