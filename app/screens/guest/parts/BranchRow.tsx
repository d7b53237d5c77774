import type { Branch } from '@kp/contract/api/catalogue';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Row, { type RowProps } from '../../../components/Row';
import { useFormat } from '../../../i18n';
import { dotted } from '../../common/catalogue/useWording';
import BranchPicture from './BranchPicture';

export default function BranchRow({ branch, ...row }: { branch: Branch } & Partial<RowProps>) {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Row
      title={format.text(branch.name)}
      subtitle={dotted(format.text(branch.district), branch.address)}
      leading={
        <View className="h-12 w-12 overflow-hidden rounded-xl">
          <BranchPicture photo={branch.photos[0]} size="thumb" />
        </View>
      }
      onPress={() => navigation.navigate('BranchDetail', { id: branch.id }, { pop: true })}
      {...row}
    />
  );
}
