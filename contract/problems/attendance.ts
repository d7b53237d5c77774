import { CORRECTION_DAYS } from '../rules/attendance';
import { defineProblems } from './definition';

export const attendanceProblems = defineProblems({
  left_before_arrival: {
    status: 400,
    az: 'Gediş vaxtı gəliş vaxtından əvvəl ola bilməz.',
    en: 'Check-out cannot be before check-in.',
    ru: 'Уход не может быть раньше прихода.',
  },
  visits_overlap: {
    status: 400,
    az: 'Uşaq qayıtmazdan ({time}) əvvəl getmiş olmalıdır.',
    en: 'The child must have left before coming back at {time}.',
    ru: 'Уход должен быть раньше возвращения в {time}.',
  },
  arrival_required: {
    status: 400,
    az: 'Əvvəlcə gəliş vaxtını daxil edin.',
    en: 'Enter the check-in time first.',
    ru: 'Сначала укажите время прихода.',
  },
  departure_required: {
    status: 400,
    az: 'Uşağı kimin apardığını yazmaq üçün gediş vaxtını daxil edin.',
    en: 'Enter the check-out time to say who picked the child up.',
    ru: 'Чтобы указать, кто забрал ребёнка, введите время ухода.',
  },
  away_has_no_times: {
    status: 400,
    az: 'Uşağın gəlmədiyi gün üçün gəliş və gediş yazılmır.',
    en: 'An absent or excused day has no check-in or check-out.',
    ru: 'Для дня отсутствия приход и уход не указываются.',
  },
  day_in_future: {
    status: 400,
    az: 'Bu gün hələ gəlməyib. Yalnız üzrlü qayıb qeyd etmək olar.',
    en: 'That day has not come yet. It can only be marked as excused.',
    ru: 'Этот день ещё не наступил. Можно отметить только уважительную причину.',
  },
  day_before_birth: {
    status: 400,
    az: 'Bu tarix uşağın doğum tarixindən əvvəldir. Seçilmiş günü və doğum tarixini yoxlayın.',
    en: 'That day is before the child was born. Check the day and the date of birth.',
    ru: 'Этот день раньше даты рождения ребёнка. Проверьте выбранный день и дату рождения.',
  },
  day_has_ended: {
    status: 409,
    az: 'Bu, bugünkü siyahı deyil. Uşağın gününü açıb vaxtı daxil edin.',
    en: 'This is not today’s roster. Open the child’s day and type the time.',
    ru: 'Это список не за сегодня. Откройте день ребёнка и введите время.',
  },
  record_changed: {
    status: 409,
    az: 'Həmkarınız bu qeydi indicə dəyişdi. Yoxlayın və yenidən cəhd edin.',
    en: 'A colleague has just changed this record. Check it and try again.',
    ru: 'Эту запись только что изменили. Проверьте её и повторите.',
  },
  too_old_to_correct: {
    status: 403,
    az: `${CORRECTION_DAYS} gündən köhnə qeydləri yalnız administrator dəyişə bilər.`,
    en: `Only an administrator can change records older than ${CORRECTION_DAYS} days.`,
    ru: `Записи старше ${CORRECTION_DAYS} дней может изменить только администратор.`,
  },
});
