import type { Day, TimelineItem } from '@kp/contract/api/day';
import { minutesOf } from '@kp/contract/rules/time';
import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';
import type { Format } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import { useTimelineWords } from '../../../i18n/words/timeline';
import { describeNotice, NOTE_ICONS } from '../notes/noteText';

const { t } = useTimelineWords;

export const CARE_ICONS = {
  meal: 'silverware-fork-knife',
  sleep: 'sleep',
  toilet: 'toilet',
} as const;

export const MOOD_ICONS = {
  happy: 'emoticon-happy-outline',
  calm: 'emoticon-neutral-outline',
  sad: 'emoticon-sad-outline',
  upset: 'emoticon-cry-outline',
} as const;

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

type ItemText = { icon: IconName; hue: Hue; title: string; detail?: string };

/** How an item of the timeline reads, on screen and in shared text alike. */
export function describeItem(item: TimelineItem, day: Pick<Day, 'menu'>, format: Format): ItemText {
  switch (item.kind) {
    case 'arrival':
      return { icon: 'login', hue: 'green', title: t('arrival') };
    case 'departure': {
      const detail = item.pickedUpBy ? t('pickedUpBy', { person: item.pickedUpBy }) : undefined;
      return { icon: 'logout', hue: 'blue', title: t('departure'), detail };
    }
    case 'meal': {
      const { meal, portion } = item.detail;
      const dishes = format.text(day.menu?.meals.find((served) => served.meal === meal)?.items);
      // Next to the portion, since after the dishes it would seem to be about them.
      const detail = dotted(item.compared && format.capitalise(t(item.compared)), dishes);
      return { icon: CARE_ICONS.meal, hue: 'amber', title: dotted(t(meal), t(portion)), detail };
    }
    case 'sleep': {
      const { start, end } = item.detail;
      const look = { icon: CARE_ICONS.sleep, hue: 'indigo' } as const;
      if (!end) return { ...look, title: t('fellAsleep') };
      const duration = format.duration(minutesOf(end) - minutesOf(start));
      const detail = dotted(`${start}–${end}`, item.compared && t(item.compared));
      return { ...look, title: t('slept', { duration }), detail };
    }
    case 'mood': {
      const { mood } = item.detail;
      return { icon: MOOD_ICONS[mood], hue: 'green', title: dotted(t('mood'), t(mood)) };
    }
    case 'toilet':
      return {
        icon: CARE_ICONS.toilet,
        hue: 'cyan',
        title: dotted(t('toilet'), t(item.detail.kind)),
      };
    case 'photo': {
      const { photos, videos, albumTitle } = item;
      const title = dotted(
        photos > 0 && t('photos', { count: photos }),
        videos > 0 && t('videos', { count: videos }),
      );
      return { icon: 'image-multiple', hue: 'pink', title, detail: albumTitle };
    }
    case 'note': {
      const text = describeNotice(item.note, format) ?? { title: useNotesWords.t('note') };
      return { icon: NOTE_ICONS[item.note.kind], hue: 'gray', ...text };
    }
    case 'grade': {
      const title = t('grade', { subject: format.text(item.subject), value: item.value });
      return { icon: 'star', hue: 'violet', title };
    }
    case 'homework': {
      const detail = t('homework', { day: format.day(item.dueDate) });
      return { icon: 'book-open-variant', hue: 'blue', title: item.title, detail };
    }
  }
}
