import type { ChildRecord } from '@kp/contract/api/people';
import Avatar from '../../../components/Avatar';
import PrivatePicture from '../../common/files/PrivatePicture';

export default function ChildAvatar({ child, size }: { child: ChildRecord; size?: number }) {
  const picture = child.photoId && <PrivatePicture publicId={child.photoId} />;
  return <Avatar name={child.firstName} size={size} picture={picture} />;
}
