import { defineProblems } from './definition';

export const peopleProblems = defineProblems({
  login_invalid: {
    status: 400,
    az: 'Telefon nömrəsi və ya boşluqsuz, hərf və rəqəmlərdən ibarət istifadəçi adı yazın.',
    en: 'Enter a phone number, or a username of letters and digits without spaces.',
    ru: 'Введите номер телефона или имя пользователя из букв и цифр без пробелов.',
  },
  login_taken: {
    status: 409,
    az: 'Bu loginlə hesab artıq var. Siyahınızda yoxdursa, bütün filialların administratoruna müraciət edin.',
    en: 'An account with this login exists. If it is not in your list, ask an administrator of all branches.',
    ru: 'Учётная запись с таким логином уже есть. Если её нет в вашем списке, обратитесь к администратору всех филиалов.',
  },
  branch_required: {
    status: 400,
    az: 'Ən azı bir filial seçin.',
    en: 'Choose at least one branch.',
    ru: 'Выберите хотя бы один филиал.',
  },
  last_administrator: {
    status: 409,
    az: 'Bu, bütün filiallar üzrə son administratordur. Əvvəlcə başqasını təyin edin.',
    en: 'This is the last administrator of all branches. Appoint another one first.',
    ru: 'Это последний администратор всех филиалов. Сначала назначьте другого.',
  },
  own_password: {
    status: 409,
    az: 'Öz şifrənizi «Hesab» bölməsində dəyişin.',
    en: 'Change your own password on the Account tab.',
    ru: 'Свой пароль можно сменить в настройках учётной записи.',
  },
  not_a_parent: {
    status: 400,
    az: 'Uşağa yalnız valideyn hesabı bağlana bilər.',
    en: 'Only a parent’s account can be linked to a child.',
    ru: 'К ребёнку можно привязать только учётную запись родителя.',
  },
  not_a_teacher: {
    status: 400,
    az: 'Qrup yalnız müəllim hesabına təyin edilə bilər.',
    en: 'Only a teacher’s account can be given a group.',
    ru: 'Группу можно назначить только воспитателю.',
  },
  birth_date_invalid: {
    status: 400,
    az: 'İli yoxlayın: doğum tarixi son 18 il ərzində olmalı, gələcəkdə olmamalıdır.',
    en: 'Check the year: a date of birth is within the last 18 years and not in the future.',
    ru: 'Проверьте год: дата рождения должна быть в пределах последних 18 лет и не в будущем.',
  },
  child_archived: {
    status: 409,
    az: 'Bu uşaq arxivdədir. Əvvəlcə qeydi bərpa edin.',
    en: 'This child is in the archive. Restore the record first.',
    ru: 'Карточка ребёнка в архиве. Сначала восстановите её.',
  },
  group_name_taken: {
    status: 409,
    az: 'Bu filialda həmin adda qrup artıq var.',
    en: 'This branch already has a group of that name.',
    ru: 'В этом филиале уже есть группа с таким названием.',
  },
  group_not_empty: {
    status: 409,
    az: 'Qrupu bağlamazdan əvvəl uşaqları köçürün və ya qeydiyyatlarını bitirin.',
    en: 'Move or end the group’s enrolments before closing it.',
    ru: 'Прежде чем закрыть группу, переведите детей или завершите их зачисление.',
  },
  group_or_course: {
    status: 400,
    az: 'Ya qrup, ya da kurs seçin.',
    en: 'Choose either a group or a course.',
    ru: 'Выберите либо группу, либо курс.',
  },
  other_branch: {
    status: 400,
    az: 'Bu, başqa filiala aiddir.',
    en: 'This belongs to another branch.',
    ru: 'Это относится к другому филиалу.',
  },
  enrolment_closed: {
    status: 409,
    az: 'Bu qrupa və ya kursa qeydiyyat bağlıdır.',
    en: 'This group or course is closed to enrolment.',
    ru: 'Зачисление в эту группу или на этот курс закрыто.',
  },
  already_enrolled: {
    status: 409,
    az: 'Uşaq bu tarixlərdə artıq burada qeydiyyatdadır.',
    en: 'The child is already enrolled here on these dates.',
    ru: 'На эти даты ребёнок уже зачислен сюда.',
  },
  enrolment_ended: {
    status: 409,
    az: 'Bu qeydiyyat bitib. Yenisini yaradın.',
    en: 'This enrolment has ended. Start a new one.',
    ru: 'Это зачисление завершено. Создайте новое.',
  },
  end_before_start: {
    status: 400,
    az: 'Son gün ilk gündən əvvəl ola bilməz.',
    en: 'The last day cannot come before the first.',
    ru: 'Последний день не может быть раньше первого.',
  },
  billing_before_start: {
    status: 400,
    az: 'Hesablama qeydiyyatın ilk ayından əvvəl başlaya bilməz.',
    en: 'Billing cannot start before the enrolment’s first month.',
    ru: 'Начисления не могут начаться раньше месяца зачисления.',
  },
  branch_move_later: {
    status: 400,
    az: 'Başqa filiala köçürmə dərhal qüvvəyə minir. Onu həmin gün və ya sonra qeyd edin.',
    en: 'A move to another branch acts at once. Record it on the day or after.',
    ru: 'Перевод в другой филиал действует сразу. Оформите его в день перевода или позже.',
  },
});
