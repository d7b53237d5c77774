import { defineProblems } from './definition';

export const careProblems = defineProblems({
  sleep_ends_early: {
    status: 400,
    az: 'Yuxunun sonu başlanğıcından sonra olmalıdır.',
    en: 'A nap must end after it starts.',
    ru: 'Сон должен закончиться позже, чем начался.',
  },
  sleep_start_required: {
    status: 400,
    az: 'Yuxunun başlanğıcını da daxil edin.',
    en: 'Enter when the nap began, too.',
    ru: 'Укажите и начало сна.',
  },
  sleep_too_long: {
    status: 400,
    az: 'Yuxu 4 saatdan uzun ola bilməz.',
    en: 'A nap cannot be longer than 4 hours.',
    ru: 'Сон не может длиться дольше 4 часов.',
  },
  child_is_away: {
    status: 409,
    az: '{name} həmin gün qayıb kimi qeyd olunub. Əvvəlcə davamiyyəti düzəldin.',
    en: '{name} is marked as away on that day. Correct the attendance first.',
    ru: '{name}: в этот день отмечено отсутствие. Сначала исправьте посещаемость.',
  },
  child_has_left: {
    status: 409,
    az: '{name} artıq evə gedib.',
    en: '{name} has already gone home.',
    ru: '{name}: уход домой уже отмечен.',
  },
  meal_recorded: {
    status: 409,
    az: '{name}: bu yemək artıq qeyd olunub ({time}).',
    en: '{name} already has this meal, recorded at {time}.',
    ru: '{name}: этот приём пищи уже записан в {time}.',
  },
  nap_overlaps: {
    status: 409,
    az: '{name}: bu vaxta düşən yuxu artıq qeyd olunub ({start}–{end}).',
    en: '{name} already has a nap from {start} to {end}.',
    ru: '{name}: уже записан сон с {start} до {end}.',
  },
  nap_running: {
    status: 409,
    az: '{name}: yuxu taymeri hələ işləyir (başlanğıc: {start}).',
    en: '{name} has a nap timer running since {start}.',
    ru: '{name}: с {start} идёт таймер сна.',
  },
});
