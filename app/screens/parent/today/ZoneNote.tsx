import Pill from '../../../components/Pill';
import { useZoneNote } from '../../../i18n';

export default function ZoneNote() {
  const note = useZoneNote();
  return note ? <Pill icon="earth" label={note} /> : null;
}
