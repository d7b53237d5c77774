import { useState } from 'react';
import Button from '../../components/Button';
import { useLanguage } from '../../i18n';
import { useEntryWords } from '../../i18n/words/entry';
import LanguageSheet from './LanguageSheet';

/** The language's two letters, for a header. */
export default function LanguageButton({
  variant = 'secondary',
}: {
  variant?: 'secondary' | 'white';
}) {
  const t = useEntryWords();
  const code = useLanguage().toUpperCase();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        compact
        variant={variant}
        label={code}
        spokenLabel={`${t('language')}: ${code}`}
        onPress={() => setChoosing(true)}
      />
      <LanguageSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
