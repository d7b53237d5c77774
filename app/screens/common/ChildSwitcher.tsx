import { fullName } from '@kp/contract/rules/names';
import { useState } from 'react';
import ChoiceSheet from '../../components/ChoiceSheet';
import Portrait from '../../components/Portrait';
import { useAccountWords } from '../../i18n/words/account';
import { chooseChild, useChosenChild } from '../../stores/chosenChild';
import { useMe } from '../../stores/session';
import PrivatePicture from './files/PrivatePicture';

/** The chosen child's portrait, which opens the list of linked children. */
export default function ChildSwitcher() {
  const t = useAccountWords();
  const { children } = useMe();
  const child = useChosenChild();
  const [choosing, setChoosing] = useState(false);
  if (!child) return null;
  return (
    <>
      <Portrait
        name={child.firstName}
        picture={
          child.photoId && (
            <PrivatePicture key={child.photoId} publicId={child.photoId} size="thumb" />
          )
        }
        label={t('switchChild')}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('switchChild')}
        options={children.map((linked) => ({ value: linked.id, label: fullName(linked) }))}
        value={child.id}
        onChoose={chooseChild}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
