import { defineProblems } from './definition';

export const mediaProblems = defineProblems({
  file_missing: {
    status: 400,
    az: 'Fayl əlavə edilməyib və ya boşdur.',
    en: 'No file was attached, or it is empty.',
    ru: 'Файл не приложен или пуст.',
  },
  file_type_refused: {
    status: 400,
    az: 'Bu növ fayl qəbul edilmir. Uyğun formatlar: {formats}.',
    en: 'This kind of file is not accepted. Use one of these: {formats}.',
    ru: 'Такой файл не подходит. Допустимые форматы: {formats}.',
  },
  file_damaged: {
    status: 400,
    az: 'Fayl zədəlidir və ya yarımçıqdır. Onu yenidən seçin.',
    en: 'The file is damaged or cut off. Choose it again.',
    ru: 'Файл повреждён или обрезан. Выберите его заново.',
  },
  photo_too_large: {
    status: 413,
    az: 'Şəkil ən çoxu 15 MB ola bilər.',
    en: 'A photo can be 15 MB at most.',
    ru: 'Фото должно быть не больше 15 МБ.',
  },
  photo_too_many_pixels: {
    status: 413,
    az: 'Şəkil ən çoxu 110 meqapiksel ola bilər.',
    en: 'A photo can be 110 megapixels at most.',
    ru: 'Фото должно быть не больше 110 мегапикселей.',
  },
  pdf_too_large: {
    status: 413,
    az: 'PDF ən çoxu 15 MB ola bilər.',
    en: 'A PDF can be 15 MB at most.',
    ru: 'PDF должен быть не больше 15 МБ.',
  },
  video_too_large: {
    status: 413,
    az: 'Video ən çoxu 100 MB ola bilər.',
    en: 'A video can be 100 MB at most.',
    ru: 'Видео должно быть не больше 100 МБ.',
  },
  video_too_long: {
    status: 400,
    az: 'Video ən çoxu 60 saniyə ola bilər.',
    en: 'A video can be 60 seconds at most.',
    ru: 'Видео должно быть не длиннее 60 секунд.',
  },
  video_codec_refused: {
    status: 400,
    az: 'Bu videonun kodlaşdırması dəstəklənmir. Onu AAC səslə H.264 və ya HEVC kimi saxlayın.',
    en: 'This video’s encoding is not supported. Save it as H.264 or HEVC with AAC sound.',
    ru: 'Кодек этого видео не поддерживается. Сохраните его в H.264 или HEVC со звуком AAC.',
  },
  tags_invalid: {
    status: 400,
    az: 'childIds identifikatorlardan ibarət JSON massivi olmalıdır.',
    en: 'childIds must be a JSON array of ids.',
    ru: 'childIds должен быть JSON-массивом идентификаторов.',
  },
  album_owner_invalid: {
    status: 400,
    az: 'Albom ya bir qrupa, ya da bir uşağa aid olmalıdır.',
    en: 'An album belongs either to one group or to one child.',
    ru: 'Альбом относится либо к одной группе, либо к одному ребёнку.',
  },
  album_not_empty: {
    status: 409,
    az: 'Əvvəlcə albomdakı şəkil və videoları silin.',
    en: 'Delete the album’s photos and videos first.',
    ru: 'Сначала удалите фото и видео из альбома.',
  },
});
