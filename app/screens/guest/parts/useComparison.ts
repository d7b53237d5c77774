import type { Branch } from '@kp/contract/api/catalogue';
import { SERVICE_TOPICS } from '@kp/contract/rules/catalogue';
import { factsOf, languagesOf, lowestPrice } from '@kp/contract/rules/offers';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useTopicWords } from '../../../i18n/words/catalogueTopics';
import { useShellWords } from '../../../i18n/words/shell';
import { languageCodes, useWording } from '../../common/catalogue/useWording';

/** One cell per branch, each a list of lines. `best` marks the cell that wins. */
export type ComparisonRow = { title: string; cells: { lines: string[]; best?: boolean }[] };

export function useComparison(branches: Branch[], age: number | null): ComparisonRow[] {
  const t = useCatalogueWords();
  const cost = useCostWords();
  const finding = useFindingWords();
  const topics = useTopicWords();
  const tabs = useShellWords();
  const format = useFormat();
  const wording = useWording();
  const columns = branches.map((branch) => ({ branch, ...factsOf(branch, { age }) }));
  const cheapest = lowestPrice(columns.flatMap((column) => column.suitable));
  const feesDiffer = columns.some(({ lowestFee }) => lowestFee !== null && lowestFee !== cheapest);

  const row = (
    title: string,
    linesOf: (column: (typeof columns)[number]) => (string | null)[],
  ) => ({
    title,
    cells: columns.map((column) => ({
      lines: linesOf(column).filter((line): line is string => Boolean(line)),
    })),
  });
  const fees = columns.map(({ lowestFee, suitable }) => ({
    lines: [
      lowestFee
        ? format.money(lowestFee)
        : t(suitable.length > 0 || age === null ? 'askPrice' : 'noFit'),
    ],
    best: feesDiffer && lowestFee === cheapest,
  }));
  return [
    { title: cost('lowestFee'), cells: fees },
    row(t('programmes'), ({ suitable }) =>
      suitable.map(({ title, dayLength, monthlyPrice, places }) =>
        [
          format.text(title),
          dayLength && t(dayLength),
          places === 'waiting' && t(places),
          monthlyPrice ? format.money(monthlyPrice) : t('askPrice'),
        ]
          .filter(Boolean)
          .join('\n'),
      ),
    ),
    row(t('places'), ({ places }) => [places && t(places)]),
    row(t('age'), ({ ages }) => [ages && wording.ages(ages)]),
    row(t('teachingLanguage'), ({ suitable }) => [languageCodes(languagesOf(suitable))]),
    row(finding('district'), ({ branch }) => [format.text(branch.district)]),
    row(t('hours'), ({ branch }) =>
      wording.week(branch.hours).map((run) => run.replace(/ (?=\d)/, '\n')),
    ),
    row(tabs('Courses'), ({ courses }) => courses.map((course) => format.text(course.title))),
    ...SERVICE_TOPICS.filter((topic) => topic !== 'general').map((topic) =>
      row(topics(topic), ({ branch }) =>
        branch.services.filter((service) => service.topic === topic).map(wording.price),
      ),
    ),
    row(cost('otherServices'), ({ branch }) =>
      branch.services
        .filter((service) => service.topic === 'general')
        .map((service) => format.text(service.title)),
    ),
  ].filter(({ cells }) => cells.some(({ lines }) => lines.length > 0));
}
